import { unicode } from "../../text/unicodePattern";
import { hasTag } from "../text/page";
import type { Word } from "../text/word";

const POSTCODE = unicode`(?:^|[ ,-])\d{5}(?: ?\p{Lu}\p{sc=Latin}|-\d{4}$)|\b[A-Z]{2},? \d{5}$|\b\d{4} ?[A-Z]{2}(?: \p{Lu}|$)|\b[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}\b|(?:^|, |CH-)(?!20[1-3])\d{4} \p{Lu}\p{Ll}{2}`;

export const hasPostcode = (text: string): boolean =>
  /\d(?:\d{4}|\d{3} [^ -@a-z]|[A-Z]{2})/.test(text) && POSTCODE.test(text);

export const namesStreet = (part: { words: Word[] }): boolean =>
  hasTag(part, "streetBefore") || hasTag(part, "streetAfter");
