import { Lang, parse } from "@ast-grep/napi";

// What Node and Chromium have, so that no test misses it, but neither Hermes nor Expo's runtime.
// Read it against Hermes's `PredefinedStrings.def` and `expo/src/winter` after an upgrade.
const ITERATOR = String.raw`\.((keys|values|entries)\(\)|matchAll\([^()]*\))`;
const MISSING = [
  String.raw`\.(toSorted|throwIfAborted|transferToFixedLength)`,
  String.raw`\b(Object|Map)\.groupBy`,
  String.raw`\b(Array\.fromAsync|Promise\.try|RegExp\.escape|Iterator\.from)`,
  String.raw`\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)`,
  String.raw`\bcrypto\.(subtle|randomUUID)`,
  String.raw`\b(Atomics|Buffer|WebAssembly)\.\w+`,
  String.raw`${ITERATOR}\s*\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)`,
].join("|");
const ANYWHERE = new RegExp(`(${MISSING})\\b`);
const AT_END = new RegExp(`(${MISSING})$`);

/** The built-ins that a source file uses and a phone lacks. Comments and texts don't count. */
export function beyondHermes(source: string): string[] {
  if (!ANYWHERE.test(source)) return [];
  const members = parse(Lang.Tsx, source)
    .root()
    .findAll({ rule: { kind: "member_expression" } });
  return [...new Set(members.flatMap((member) => AT_END.exec(member.text())?.[0] ?? []))];
}
