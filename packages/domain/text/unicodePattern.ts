import { memoize } from "../lib/memoize";

function patternWith(flags: string) {
  const compile = memoize((source) => new RegExp(source, flags));
  return ({ raw }: TemplateStringsArray): RegExp => compile(raw[0] ?? "");
}

/**
 * unicode`^\p{L}` means /^\p{L}/u. Hermes stores each literal compiled, with 5 KB for every
 * \p{L}, \p{Ll} or \p{Lu} in it. This is compiled on first use instead, and then shared.
 */
export const unicode = patternWith("u");

/** With the flag "g", for `match`, `matchAll` and `replace`. `test` would leave its position behind. */
export const unicodeGlobal = patternWith("gu");
