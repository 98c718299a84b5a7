const languageOf = (tag: string) => tag.split("-")[0];
const countryOf = (tag: string) => tag.split("-").find((subtag) => /^[A-Z]{2}$/.test(subtag));

/** The offered locales that speak the device's language: its own country, then the commonest. */
export function speechLocalesFor(deviceTag: string, offered: string[]): string[] {
  const language = languageOf(deviceTag);
  const worstFirst = [language === "en" ? "US" : language?.toUpperCase(), countryOf(deviceTag)];
  const rank = (tag: string) => worstFirst.lastIndexOf(countryOf(tag));
  return offered.filter((tag) => languageOf(tag) === language).sort((a, b) => rank(b) - rank(a));
}

/** After a pause a recogniser either starts afresh or repeats what it had and goes on. */
export const joinUtterances = (utterances: string[]): string =>
  utterances
    .map((utterance) => utterance.trim())
    .filter(Boolean)
    .filter((utterance, index, all) => !isRepeatedBy(all[index + 1] ?? "", utterance))
    .join(" ");

const wordsOf = (text: string) => `${text.toLowerCase().replace(/[.,!?]/g, "")} `;
const isRepeatedBy = (later: string, earlier: string) =>
  wordsOf(later).startsWith(wordsOf(earlier));
