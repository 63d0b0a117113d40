import { palettes } from './palettes';

function luminance(colour: string) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each(['header', 'sheet', 'card'])('keeps text on the %s at 4.5 or better', (name) => {
    const surface = palettes[scheme][name];
    const pairs = [
      ...['ink', 'muted', 'accent', 'danger'].map((tone) => [tone, 'background']),
      ['ink', 'track'],
      ['muted', 'track'],
      ['onAccent', 'accent'],
    ];
    expect(pairs.filter(([text, ground]) => contrast(surface[text], surface[ground]) < 4.5)).toEqual([]);
  });
});
