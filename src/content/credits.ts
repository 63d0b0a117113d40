/** Each work that the app bundles, under its own name, with its licence. */
export const CREDITS = [
  'quran-json, Risan Bagja Pradana, from quranenc.com (CC BY-SA 4.0)',
  'quran-meta, Quran-Center (MIT)',
  'Amiri, Amiri Quran (SIL OFL 1.1)',
  'Ionicons (MIT)',
  'adhan, Batoul Apps (MIT)',
] as const;
