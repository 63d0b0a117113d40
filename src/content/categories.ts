/** In the order that they are listed. Stored wird records depend on these ids. */
export const BUILT_IN_CATEGORY_IDS = [
  'morning',
  'evening',
  'after-prayer',
  'sleep',
  'waking',
  'daily',
  'multiplied',
  'ruqyah',
] as const;

export const CATEGORY_IDS = [...BUILT_IN_CATEGORY_IDS, 'personal', 'favourites'] as const;

export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORY_IDS)[number];
export type CategoryId = (typeof CATEGORY_IDS)[number];
