export const MAX_TITLE = 80;

/** A flag, or a character with its accents, skin tone and whatever is joined to it. */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|[\u{e0020}-\u{e007f}]|[\u1160-\u11ff]|\u200c|\u200d.?)*/gu;

/** Cuts at a word, or between two characters where the text has no spaces. */
export function shorten(title: string, max = MAX_TITLE): string {
  if (title.length <= max) return title;
  const space = title.lastIndexOf(" ", max);
  if (space > 0) return title.slice(0, space).replace(/[\s,;:–—-]+$/, "");
  let short = "";
  for (const [character] of title.matchAll(CHARACTER)) {
    if (short.length + character.length > max) break;
    short += character;
  }
  return short;
}

export const withEllipsis = (title: string, max = MAX_TITLE): string =>
  title.length > max ? `${shorten(title, max - 1)}…` : title;
