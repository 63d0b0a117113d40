declare module '*.ttf' {
  const metroAsset: number;
  export default metroAsset;
}
