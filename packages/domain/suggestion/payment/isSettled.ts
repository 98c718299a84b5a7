import type { WallDate } from "../../time/wallTime";
import {
  blocksWith,
  has,
  isDenied,
  isWholly,
  named,
  occurs,
  sentencesWith,
} from "../document/cues";
import type { Block, Cue, Document, Sentence } from "../document/document";
import { headOf } from "../document/labels";
import { neighbourOf } from "../document/neighbours";
import { ENOUGH, weigh } from "../document/weigh";
import { LINE_GAP } from "../document/zones";
import type { CueName } from "../languages/postWords";
import { type Amount, isSumDue } from "./findAmounts";
import {
  givesTimeToPay,
  isAboutEarlierYear,
  isAboutPart,
  isOneRowOfMore,
  listsItsPayment,
  namesOneWay,
} from "./paidAlready";

const OFFERS_IN_ADVERT = 4;
/** "How can I pay?" asks for facts, and suggests nothing. */
const QUESTION_WORD =
  /^(?:how|what|when|wie|was|wann|comment|quando?|quel?|com[eo]|cuando|cosa|hoe|wat|wanneer)$/;
const PAID_STAMP =
  /^(?:.*(?:statu[st]|estado|stato).*:)?\W*(?:paid|bezahlt|pay[ée]e?|acquitt[ée]e?|pagad[oa]|cobrad[oa]|pagat[oa]|betaald|voldaan)\W*$/i;

const isPaidStamp = ({ words, text, size, zone }: Block) =>
  (size > 1.3 || zone !== "table") &&
  (words.length <= 2 || text.includes(":")) &&
  PAID_STAMP.test(text);

/** "Already paid? Then do nothing", but not "What must I do? Nothing". */
function answersQuestion({ block, words: [first] }: Sentence): boolean {
  const question =
    first?.gap.includes("?") && block.sentences.find(({ end }) => end === first.previous.end);
  return Boolean(question && !has(question.cues, "ask"));
}

/** Its subheading makes it a suggestion: "Prefer to pay monthly?" */
function isSuggested({ block }: Sentence): boolean {
  const question = neighbourOf(block, "above", LINE_GAP)?.sentences.at(-1);
  return Boolean(
    question?.isQuestion &&
      (has(question.cues, "condition", "offer", "noDebit") ||
        (has(question.cues, "may", "rate", "instalment") &&
          !QUESTION_WORD.test(question.words[0]?.text ?? ""))),
  );
}

/** Said of this document as a fact, and not as a possibility or of an earlier bill. */
function isPlain(sentence: Sentence): boolean {
  const { cues, isQuestion } = sentence;
  return (
    !isQuestion &&
    !answersQuestion(sentence) &&
    !isSuggested(sentence) &&
    !has(cues, "condition", "may", "offer", "previous", "noDebit", "objection")
  );
}

/** "Paid with PayPal" and "Paid on 3 May", but not the head of a column. */
const saysHowOrWhen = ({ words, cues }: Sentence) =>
  has(cues, "checkout") ||
  named(cues, "received").some(
    ({ first, last }) => first === words[0] && last !== words.at(-1) && last.next.digits,
  );

/** "Deposit" does. "You have paid" is a part only beside a sum, which `isAboutPart` looks at. */
const namesPart = ({ cues }: Sentence) =>
  named(cues, "part").some(
    ({ start }) => !named(cues, "received").some((cue) => cue.start === start),
  );

/** Without a sum or a day, "we take" needs a word for money. "We take card payments" is only an offer. */
const takesMoney = ({ words, cues }: Sentence) =>
  !has(cues, "takes") ||
  words.some(({ digits }) => digits !== undefined) ||
  has(cues, "debit", "ownAccount", "account") ||
  (has(cues, "pay", "amount", "amountDue", "total", "bill", "instalment") &&
    !has(cues, "checkout"));

const setsTimeLimit = ({ words }: Sentence) =>
  words.some(({ is, next }) => (is.by || is.within) && (next.digits || next.next.digits));

/** Whether there is nothing to pay by hand: it is paid, collected, in credit or mere information. */
export function isSettled(
  document: Document,
  heading: Cue[],
  amounts: Amount[],
  written: WallDate | undefined,
): boolean {
  const sums = amounts.filter(isSumDue).map(({ key }) => Number(key));
  const lastTotal = amounts.findLast(
    ({ close, isField }) =>
      isField && has(close, "total") && !has(close, "previous", "part", "fee"),
  );
  const withAmount = new Set(amounts.map(({ sentence }) => sentence));
  const { sentences, blocks } = document;
  const stating = (name: CueName) =>
    sentencesWith(document, name).filter(
      (each) => each.block.zone !== "terms" && isPlain(each) && !isDenied(each, name),
    );
  const isMethod = ({ block, cues }: Sentence) =>
    has(cues, "method") ||
    named(cues, "pay").some(({ last }) => last.next.gap.includes(":")) ||
    (!block.isProse &&
      [block.before, headOf(block)].some(
        (label) => label && (has(label.cues, "method") || isWholly(label, "pay")),
      ));
  // With a sum or a day, or "as agreed", it is more than one of the ways to pay.
  const isArranged = ({ words, cues }: Sentence) =>
    has(cues, "agreed") ||
    (words.length > 5 &&
      !has(cues, "contact", "ask", "fee", "discount", "otherNumber", "sortCode") &&
      words.some(({ digits, next }) => digits && (next.is.month || /^[.,/-]$/.test(next.gap))));
  const offers = named(
    blocksWith(document, "offer").flatMap(({ cues, zone }) => (zone === "terms" ? [] : cues)),
    "offer",
  ).length;

  const requests = stating("ask").filter(
    (each) =>
      (has(each.cues, "pay", "amountDue") ||
        (has(each.cues, "reach", "send") && withAmount.has(each))) &&
      !has(each.cues, "collects", "debit", "noAction") &&
      // "Please quote this number when you pay" asks for no money.
      (!has(each.cues, "quote") || withAmount.has(each) || setsTimeLimit(each)) &&
      // "Total to pay" labels a sum, however that is paid.
      !(has(each.cues, "total", "amount") && isWholly(each, "total", "amount", "amountDue")),
  );
  const score = weigh(
    document,
    "settled",
    { start: 0, end: 0 },
    {
      willBeCollected: stating("collects").some(
        (each) => !has(each.cues, "next") && takesMoney(each),
      ),
      paysByDebit:
        stating("debit").some((each) => isMethod(each) || isArranged(each)) ||
        has(heading, "debit"),
      paid: stating("paid").some(
        (each) =>
          (has(each.cues, "total") ||
            !(has(each.cues, "part", "instalment") || isOneRowOfMore(each, amounts))) &&
          !(written && isAboutEarlierYear(each, written) && givesTimeToPay(document)),
      ),
      paidAtCheckout:
        [
          ...stating("checkout").filter((each) => isMethod(each) && namesOneWay(each)),
          ...stating("received").filter(saysHowOrWhen),
        ].some(
          (each) =>
            !has(each.cues, "ask", "fee", "instalment") &&
            !namesPart(each) &&
            !isAboutPart(each, amounts),
        ) && !givesTimeToPay(document),
      paymentListed: listsItsPayment(amounts),
      paidStamp: blocks.some(isPaidStamp),
      inCredit: stating("credit").some(({ block }) => block.page === 0),

      nothingDue: sums.length > 0 ? sums.every((sum) => sum <= 0) : lastTotal?.key === "0.00",
      noActionNeeded: sentencesWith(document, "noAction").some(
        (each) =>
          each.block.zone !== "terms" &&
          !has(each.cues, "condition", "paid") &&
          !answersQuestion(each),
      ),
      receipt:
        has(heading, "receipt") &&
        !(
          has(heading, "bill") &&
          sentences.some(
            ({ cues }) =>
              has(cues, "due", "amountDue", "minimum") || (has(cues, "pay") && has(cues, "ask")),
          )
        ),
      usesOwnAccount: stating("ownAccount").some(
        ({ cues }) =>
          !has(cues, "next", "ask") &&
          (has(cues, "collects") ||
            (has(cues, "we") &&
              named(cues, "ownAccount").some(({ first }) => first.previous.is.from))),
      ),
      advert:
        !has(heading, "bill", "reminder", "renew", "appointment", "ends", "form") &&
        (offers >= OFFERS_IN_ADVERT ||
          has(heading, "offer") ||
          (offers > 1 && stating("advert").length > 0)),
      sumDue:
        sums.some((sum) => sum > 0) ||
        (sums.length === 0 &&
          lastTotal?.key !== "0.00" &&
          blocksWith(document, "due").some((block) => !block.isProse)),
      reminder: has(heading, "reminder"),
      noDebit: sentencesWith(document, "debit", "collects").some(
        (each) =>
          isDenied(each, "debit", "collects") && !has(each.cues, "condition", "may", "noAction"),
      ),
      leftOutOfDebit:
        occurs(document, "notThis") &&
        sentences.some(
          ({ cues }, index) =>
            has(cues, "notThis") &&
            has([...cues, ...(sentences[index - 1]?.cues ?? [])], "debit", "collects"),
        ),
      explainsTransfer: stating("paymentReference").some(
        ({ cues }) => has(cues, "ask") && has(cues, "pay") && !has(cues, "collects", "debit"),
      ),
      asksToPay: requests.length > 0,
      asksToPayByDate: requests.some(setsTimeLimit),
      debitFailed: has(heading, "noDebit") && requests.some(setsTimeLimit),
    },
  );
  return score >= ENOUGH;
}
