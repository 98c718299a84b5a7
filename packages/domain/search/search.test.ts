import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { excerptAround, highlightMatches } from "./highlightMatches";
import { holdsWord, searchText, searchWords } from "./searchText";

const marked = (text, query) =>
  highlightMatches(text, searchWords(query))
    .map((piece) => (piece.isMatch ? `[${piece.text}]` : piece.text))
    .join("");

describe("letter case and accents", () => {
  it.each([
    ["resume", "Update [résumé]"],
    ["RÉSUMÉ", "Update [resume]"],
    ["cafe", "[Cafe\u0301] Luna"],
    ["strasse", "Haupt[straße] 5"],
    ["straße", "HAUPT[STRASSE]"],
    ["gross", "[GROẞ]"],
    ["fus", "[Fuß]ball"],
    ["istanbul", "[İstanbul]"],
    ["isik", "[Işık] faturası"],
    ["ILIK", "[ılık] su"],
    ["οδοσ", "[Οδός] Ερμού"],
    ["ΛΟΓΑΡΙΑΣ", "[λογαριασ]μός"],
    ["kobenhavn", "[København]"],
    ["lodz", "[Łódź]"],
    ["da nang", "[Đà] [Nẵng]"],
    ["coeur", "[Cœur]"],
    ["елка", "[Ёлка]"],
    ["שלום", "[שָׁלוֹם]"],
    ["احمد", "[أَحْمَـد]"],
    ["office", "[oﬃce]"],
    ["abc123", "[ＡＢＣ１２３]"],
    ["がす", "[ガス]代"],
    ["ガス", "[ｶﾞｽ]代"],
    ["ガス", "[カ\u3099ス]代"],
    ["한국", `[${"한국".normalize("NFD")}]어`],
    ["mum's", "[Mum’s] birthday"],
    ["rechnung", "Strom[rech\u00adnung]"],
    ["❤", "I [❤️] you"],
    ["sale", "🎉 [𝐒𝐀𝐋𝐄] 🎉"],
  ])("%s finds %s", (query, expected) => {
    expect(marked(expected.replace(/[[\]]/g, ""), query)).toBe(expected);
  });

  it.each([
    ["かき", "かぎ"],
    ["ハン", "パン"],
    ["하", "한국"],
    ["कल", "काल"],
    ["กน", "กิน"],
  ])("%s is another word than %s", (query, text) => {
    expect(marked(text, query)).toBe(text);
  });
});

describe("words as people type them", () => {
  it.each([
    ["nebenkostenabrechnung", "Ihre [Nebenkosten-\nabrechnung] 2026"],
    ["jahresuebersicht", "[Jahres\u00ad\nübersicht]"],
    ["441022879031", "Account [4410 2287 9031]"],
    ["4410-2287", "[4410 2287] 9031"],
    ["gb29nwbk6016", "IBAN [GB29 NWBK 6016] 1331"],
    ["mueller", "Frau [Müller]"],
    ["Müller", "[mueller]@example.com"],
    ["steuererklaerung", "[STEUERERKLÄRUNG]"],
    ["wifi", "The [Wi-Fi] password"],
    ["wi-fi", "The [wifi] password"],
    ["marys", "St [Mary’s] School"],
    ["nhs", "An [N.H.S]. letter"],
    ["dentist.", "Call the [dentist] today"],
    ["(dentist)?", "Call the [dentist] today"],
    ['"water bill"', "Bill for water: your [water\nbill]"],
    ["„frau groß“ post", "[Post] an [Frau Groß]"],
    ['"water bi', "The [water bi]ll"],
  ])("%s finds %j", (query, expected) => {
    expect(marked(expected.replace(/[[\]]/g, ""), query)).toBe(expected);
  });

  it.each([
    ["due", "Dust the shelves"],
    ["rent", "Car entry"],
    ["450", "Pay 4.50"],
    ['"water bill"', "Bill for water"],
  ])("%s does not find %s", (query, text) => {
    expect(marked(text, query)).toBe(text);
  });
});

it("marks a word of any text without changing the text or splitting a character", () => {
  const anyText = fc.string({ unit: "grapheme", maxLength: 12 });
  fc.assert(
    fc.property(anyText, anyText, anyText, (before, query, after) => {
      const text = `${before} ${query} ${after}`;
      for (const word of searchWords(query)) {
        const pieces = highlightMatches(text, [word]);
        expect(pieces.map((piece) => piece.text).join("")).toBe(text);
        expect(pieces.filter((piece) => /\p{Cs}/u.test(piece.text))).toEqual([]);
        expect(holdsWord(searchText(pieces.find((piece) => piece.isMatch).text), word)).toBe(true);
      }
    }),
  );
});

it("cuts an excerpt from deep in a long text, on one line and from the start of a word", () => {
  const text = `${"Sehr geehrte Frau Groß, ".repeat(4000)}Ihr Zähler\nsteht auf 4711. ${"Gruß ".repeat(50)}`;
  expect(excerptAround(text, ["zahler"], searchText(text))).toMatch(
    /^…geehrte Frau Groß, Ihr Zähler steht auf 4711\. Gruß.{40,80}…$/,
  );
  expect(excerptAround("Northbrook Water", ["water"], "northbrook water")).toBe("Northbrook Water");
});
