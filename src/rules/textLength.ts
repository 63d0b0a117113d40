/** Counts code points, so a character outside the basic plane is one and not two. */
export function textLength(text: string): number {
  return Array.from(text).length;
}

/** True for text that shows nothing: spaces, direction marks and other invisible characters. */
export function isBlank(text: string): boolean {
  return /^[\s\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]*$/.test(text);
}
