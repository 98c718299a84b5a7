/**
 * What the words of letters and bills say, as lists separated by commas. Letter case, accents and
 * punctuation don't matter, and "*" stands for the rest of a word. A phrase hides those inside it
 * ("next bill" hides "bill"), and a whole word hides a pattern.
 */
export type PostWords = {
  /** What a document calls itself. */
  bill: string;
  reminder: string;
  appointment: string;
  form: string;
  receipt: string;
  notice: string;

  /** What the reader is to do. `reach` fits both money and papers. */
  pay: string;
  send: string;
  renew: string;
  reach: string;
  attend: string;
  /** "Please" and "must". */
  ask: string;
  atOnce: string;

  /** The last day to pay, */
  due: string;
  /** or to do anything. */
  deadline: string;
  /** These make the date after them a limit, as "by" does. */
  until: string;
  /** These make it the first day for something, and not the last. */
  notBefore: string;
  /** With these, a bare "30 days" is the time to pay in. */
  terms: string;
  /** What a number of days is counted from: the document, or something else. */
  fromDocument: string;
  fromEvent: string;
  /** What the reader has to report whenever it happens. */
  changes: string;
  monthEnd: string;
  issued: string;
  date: string;
  time: string;
  period: string;
  /** Days that are only recorded: a birth, an order, an offence. */
  record: string;
  previous: string;
  next: string;
  starts: string;
  ends: string;
  delivery: string;
  reading: string;
  /** Opening hours, closing days and building work. */
  closure: string;
  cancelled: string;
  moved: string;
  /** Straight before the date that no longer holds. */
  insteadOf: string;
  /** Beside the one that holds now. */
  anew: string;

  may: string;
  /** One that is in `ask` too is a condition only where it opens a sentence. */
  condition: string;
  negation: string;
  /** Both of these in one. */
  unless: string;
  /** Complaints, appeals, cancellations and returns. */
  objection: string;
  /** What follows if the reader does nothing. */
  threat: string;
  /** The sender is the one who acts. */
  we: string;
  /** Neither the sender nor the reader acts or pays. */
  otherParty: string;
  you: string;
  that: string;
  offer: string;
  /** How an advert on a bill opens. */
  buy: string;
  /** News that has nothing to do with the letter's business. */
  aside: string;
  /** These start a new clause, even with no comma. */
  conjunction: string;
  or: string;

  /** Direct debit by its name, */
  debit: string;
  /** as something that will happen, */
  collects: string;
  /** and as something that failed or that is only suggested. */
  noDebit: string;
  /** Those of `collects` that are said of other things too: "we take your privacy seriously". */
  takes?: string;
  /** Leaves this bill out of what was just said. */
  notThis: string;
  method: string;
  agreed: string;
  /** Says by itself that the whole bill is paid. */
  paid: string;
  /** Says so only beside the whole sum, or with one of `checkout`. */
  received: string;
  /** The ways to pay on the spot. */
  checkout: string;
  credit: string;
  noAction: string;
  advert: string;

  amountDue: string;
  total: string;
  amount: string;
  /** Net sums, taxes and deposits, unless they are `included`. */
  part: string;
  included: string;
  /** What follows comes on top. */
  plus: string;
  /** Less than the whole bill. */
  share: string;
  fee: string;
  rate: string;
  /** Straight before the most or the least that something can cost. */
  bound: string;
  /** The head of a column that has the old prices beside it. */
  newPrice: string;
  discount: string;
  instalment: string;
  minimum: string;
  /** What is printed on a payment slip. */
  slip: string;

  payee: string;
  ownAccount: string;
  /** An account that is not for this bill. */
  otherAccount: string;
  sortCode: string;
  routingNumber: string;
  account: string;

  /** The text for a transfer, */
  paymentReference: string;
  /** and a reference of any kind. */
  reference: string;
  quote: string;
  number: string;
  invoiceNumber: string;
  caseNumber: string;
  customerNumber: string;
  otherNumber: string;
  contact: string;

  postBox: string;
  seller: string;
  buyer: string;
  legalForm: string;
  organisation: string;
  department: string;
  /** Column heads, postal marks and other print that is never a title. */
  furniture: string;
  /** The label of a field that says what an appointment is for. */
  topic: string;
  /** What leads up to the subject in a chatty heading. */
  hereIs: string;
  /** A dot after one of these ends no sentence. */
  abbreviation: string;
  page: string;
  /** Phrases that hold one of the words above, and mean something else. */
  idiom: string;
};

export type CueName = keyof PostWords;

export const CHECKOUT_BRANDS =
  "paypal, visa, mastercard, maestro, amex, american express, apple pay, google pay, amazon pay, wero";
