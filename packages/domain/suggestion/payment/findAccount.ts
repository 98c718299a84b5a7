import { countrySpecs } from "ibantools";

import { asSortCode, isIban, isRoutingNumber } from "../../payment/accountNumbers";
import type { Pausable } from "../../time/pausable";
import { inContext } from "../document/context";
import { has, named, occurs } from "../document/cues";
import { type Document, type Value, findValues } from "../document/document";
import { ranked, tally, weigh } from "../document/weigh";
import type { CueName } from "../languages/postWords";

/** `key` is the number as a bank's form takes it. */
export type AccountNumber = Value & { key: string };
type WeighedAccount = AccountNumber & { score: number };

const IBAN_START = /[A-Z1l]{2}(?<![A-Z\d]{2}(?<!IBAN)..) ?[\dOIl]{2}(?=[A-Za-z\d ]{11})/g;
const SHORTEST_IBAN = 15;
const MAX_LETTERS = 6;
const MISREAD_SIGNS = 3;
/** Accounts whose scores are closer than this are about as likely. */
const NEAR = 2;
const PLACES: Record<string, string> = { "0-9": "0", "A-Z": "A" };
const LABELS: CueName[] = ["ownAccount", "otherAccount", "sortCode", "routingNumber", "account"];

/**
 * A camera takes 0 for O and 1 for I. The country's format says which of the two a place holds,
 * so nothing is guessed, and the checksum still guards every digit.
 */
function inFormat(written: string, format: string): string {
  // "[A-Z]{4}[0-9]{10}" becomes "AAAA0000000000", after the country and the check digits.
  const groups = Array.from(format.matchAll(/\[(.+?)\]\{(\d+)\}/g), ([, kind = "", count]) =>
    (PLACES[kind] ?? "?").repeat(Number(count)),
  );
  const places = `AA00${groups.join("")}`;
  return Array.from(written, (character, index) => {
    if (places[index] === "0") return character.replace(/o/i, "0").replace(/[Il]/, "1");
    return places[index] === "A" ? character.replace("0", "O").replace(/[1l]/, "I") : character;
  })
    .join("")
    .toUpperCase();
}

/** Whatever is laid out like an IBAN, whether or not its checksum holds. */
export function* findIbanShapes(document: Document): Pausable<AccountNumber[]> {
  const blocks = document.blocks.filter(
    ({ text }) => text.length >= SHORTEST_IBAN && /\d\d\d\d/.test(text),
  );
  return (yield* findValues(document, blocks, IBAN_START)).flatMap(({ match, start, sentence }) => {
    const { chars, bban_regexp: format } =
      countrySpecs[match[0].slice(0, 2).replace(/[1l]/, "I")] ?? {};
    const written =
      chars &&
      new RegExp(`^(?: ?[A-Za-z\\d]){${chars}}`).exec(
        document.text.slice(start, start + 2 * chars),
      )?.[0];
    if (!written || !format || !/\d{4}/.test(written)) return [];
    return {
      sentence,
      start,
      end: start + written.length,
      key: inFormat(written.replaceAll(" ", ""), format),
    };
  });
}

/** The accounts that may be the one to pay into, best first. */
function* rank(document: Document, accounts: AccountNumber[]): Pausable<WeighedAccount[]> {
  if (accounts.length === 0) return [];
  const counts = tally(accounts.map(({ key }) => key));
  const found = yield* inContext(accounts, LABELS);
  const own = new Set(
    found.filter(({ close }) => has(close, "ownAccount", "collects")).map(({ key }) => key),
  );
  const candidates = found.map((account) => {
    const { close, wide, nearby, key, sentence } = account;
    const score = weigh(document, "account", account, {
      wellFormed: true,
      toBePaid: has([...wide, ...nearby], "pay", "payee"),
      besideReference: has(
        [...wide, ...(sentence.block.below?.cues ?? [])],
        "paymentReference",
        "quote",
      ),
      repeated: (counts.get(key) ?? 0) > 1,

      aboveFooter: sentence.block.zone !== "footer",
      readersOwn: own.has(key),
      // "The debit from … came back."
      besideDebit:
        has(sentence.cues, "debit", "noDebit") &&
        !has(wide, "pay", "ask", "payee", "quote", "paymentReference"),
      forOtherUse: has(
        [
          ...close,
          ...sentence.cues.filter(({ end }) => end < account.start && end > account.start - 40),
        ],
        "otherAccount",
      ),
    });
    return { ...account, score };
  });
  return ranked(candidates);
}

/** Also with a misread digit, but neither a masked one, a creditor's ID nor a tax number and its next words. */
const couldBeIban = ({ key }: AccountNumber) =>
  isIban(key) || (!/XX|ZZZ/.test(key) && key.replace(/\d/g, "").length <= MAX_LETTERS);

/** Where the best one was misread, only itself from another place will do, or one that is about as good. */
function chooseIban(shapes: WeighedAccount[]): AccountNumber | undefined {
  const [best] = shapes;
  if (!best) return;
  const isSame = (key: string) =>
    Array.from(key).filter((sign, place) => sign !== best.key[place]).length <= MISREAD_SIGNS;
  return shapes.find(({ key, score }) => isIban(key) && (score > best.score - NEAR || isSame(key)));
}

function* labelled(
  document: Document,
  pattern: RegExp,
  ...names: CueName[]
): Pausable<AccountNumber[]> {
  if (!occurs(document, ...names)) return [];
  const numbers = yield* findValues(document, document.blocks, pattern);
  return (yield* inContext(numbers, LABELS))
    .filter(({ close, start, sentence }) =>
      has(
        named(close, ...LABELS, ...names)
          .filter((cue) => cue.start < start || cue.start > sentence.end)
          .slice(-1),
        ...names,
      ),
    )
    .map(({ match, start, end, sentence }) => ({
      start,
      end,
      sentence,
      key: match[0].replace(/\D/g, ""),
    }));
}

/** The account to pay into: an IBAN, and a British or American bank's code with an account number. */
export function* findAccount(document: Document, ibanShapes: AccountNumber[]) {
  const sortCodes = yield* labelled(document, /\b\d\d-?\s?\d\d-?\s?\d\d\b/g, "sortCode");
  const routingNumbers = (yield* labelled(document, /\b\d{9}\b/g, "routingNumber")).filter(
    ({ key }) => isRoutingNumber(key),
  );
  const iban = chooseIban(yield* rank(document, ibanShapes.filter(couldBeIban)));
  const [sortCode] = yield* rank(document, sortCodes);
  const [routingNumber] = yield* rank(document, routingNumbers);
  const bank = (sortCode ?? routingNumber)?.sentence.block;
  if (!bank) return { iban };

  const numbers = sortCode
    ? yield* labelled(document, /\b\d{4} ?\d{4}\b(?! \d)/g, "account", "number")
    : yield* labelled(document, /\b\d{6,17}\b/g, "account");
  // The reader's customer account has a number too, but not next to the bank's code.
  const accountNumber = numbers.find(
    ({ sentence: { block } }) => block.page === bank.page && Math.abs(block.top - bank.top) < 4,
  );
  if (!accountNumber) return { iban };
  return {
    iban,
    accountNumber,
    routingNumber,
    sortCode: sortCode && { ...sortCode, key: asSortCode(sortCode.key) },
  };
}
