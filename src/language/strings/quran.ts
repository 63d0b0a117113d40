export const quran = {
  pager: { next: 'التالي', previous: 'السابق' },
} as const;
