// A space or a comma between two such stretches joins them, so that a Greek sentence is one.
const BEYOND_ASCII = /[^\n -~]+(?:[\n -~]{1,3}[^\n -~]+){0,100}/g;

// Marks that writers leave out at will: accents, Hebrew and Arabic vowel points, the Hindi nukta,
// and emoji presentation. Other marks make another word, as Japanese voicing and Thai vowels do.
const OPTIONAL_MARKS =
  /(?=[\u0300-\u074a\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff\ufe00-\ufe2f])\p{M}|\u093c/gu;
// Soft hyphens, direction marks, Arabic's stretching stroke, and what SQLite cannot store.
const UNSEEN = /[\p{Cf}\p{Cs}\u0640\0]/gu;
// Keyboards choose among these by themselves.
const APOSTROPHES = /[‘’‚´ʼ]/g;
const QUOTES = /[“”„]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

/** Letters that Unicode does not take apart, though people type them as these. */
const PLAIN_FORMS: Record<string, string> = {
  ς: "σ",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  æ: "ae",
  œ: "oe",
  þ: "th",
};
const WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

function foldStretch(text: string): string {
  return (
    text
      .replace(UNSEEN, "")
      .replace(APOSTROPHES, "'")
      .normalize("NFKD")
      .replace(OPTIONAL_MARKS, "")
      // Going through upper case turns ß into ss, and ı into i.
      .toLowerCase()
      .toUpperCase()
      .toLowerCase()
      .replace(WITH_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
      .replace(QUOTES, '"')
      .replace(DASHES, "-")
      .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
      // Whole syllables again, so that か is not found in が, nor 하 in 한.
      .normalize("NFC")
  );
}

/** The form in which texts are compared: no letter case, no accents. Most of a text needs only the first. */
export const foldText = (text: string): string =>
  text.replace(BEYOND_ASCII, foldStretch).toLowerCase();
