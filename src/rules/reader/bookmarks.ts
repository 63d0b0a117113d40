export interface Bookmark {
  readonly id: string;
  readonly page: number;
  /** Empty until the user names it. */
  readonly label: string;
  readonly createdAt: string;
}

export const LONGEST_LABEL = 40;

/** In the mushaf's order. Of several on one page, the last is kept. */
export function onePerPage(bookmarks: readonly Bookmark[]): Bookmark[] {
  const byPage = new Map(bookmarks.map((bookmark) => [bookmark.page, bookmark]));
  return [...byPage.values()].sort((one, other) => one.page - other.page);
}
