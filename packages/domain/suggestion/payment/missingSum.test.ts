import { describe, it } from "vitest";

import { checkLetter } from "../../../../test/suggestion/letters";

const BY = { en: "Please pay by 2 April 2027.", de: "Zahlbar bis 02.04.2027." };
const checkSum = (language, body, sum) =>
  checkLetter(
    language,
    language === "en" ? "Invoice" : "Rechnung",
    `${body}\n\n${BY[language]}`,
    `04-02 ${sum}`,
  );

describe("a label without its figure speaks against weaker sums", () => {
  it.each([
    ["en", "Gas   £60.00\nPower   £30.00\nTotal charges   £90.00\nWhat you need to pay", "-"],
    ["en", "Total charges   £90.00\n\nAmount due   £#~", "-"],
    ["en", "Your share, March   £60.00\n\nYour share, April   £30.00\n\nAmount due", "-"],
    ["de", "Summe   100,00 €\nMwSt   19,00 €\nEndpreis inkl. MwSt:", "-"],
    ["en", "New balance   £900.00\n\nMinimum payment due", "-"],
    ["en", "Amount due   £90.00\n\nPayment slip\nAmount due", "90.00"],
    ["en", "Total   £90.00\n\nFinding it hard to pay?\nCall us.", "90.00"],
  ])("in %s: %j", checkSum);
});

describe("a total that goes on gives way to the last one, or to none", () => {
  it.each([
    [
      "en",
      "Goods   £80.00\nWork    £20.00\nTotal   £100.00\nDeposit received   £30.00\nBalance   £70.00",
      "70.00",
    ],
    ["de", "Gesamtbetrag 100,00 €\nAnzahlung 30,00 €\nMahngebühr 5,00 €\nSaldo 75,00 €", "75.00"],
    [
      "en",
      "The two bills leave £80.00 outstanding, with a late fee of £5.00, making £85.00 in all.",
      "85.00",
    ],
    ["en", "Total   £100.00\nYour cheque   -£30.00", "-"],
    ["en", "Total   £100.00\nPrevious balance   £30.00", "-"],
    ["de", "Summe   2.900,00 €   210,00 €\nIhr Teil steht rechts.", "-"],
    [
      "en",
      "We billed £80.00 and £20.00, so £100.00. After your transfer of £30.00 it comes to £70.00.",
      "70.00",
    ],
    ["de", "Heizung   90,00 €\ninkl. MwSt   14,37 €", "-"],
    ["en", "Total   £100.00\nLast year   £90.00", "100.00"],
    ["en", "Amount due   £100.00\nGift to our fund   £5.00\nTotal   £105.00", "100.00"],
    ["en", "Amount due   £120.00\nGas total   £70.00\nPower total   £50.00", "120.00"],
  ])("in %s: %j", checkSum);
});

describe("a piece of a broken figure is no sum", () => {
  it.each([
    ["en", "Amount due   £16B.27", "-"],
    ["en", "Amount due   £163.S7", "-"],
    ["en", "Amount due   £163. 27", "-"],
    ["en", "Amount due   £1,45?.76", "-"],
    ["de", "Zahlbetrag   1?3,27 €", "-"],
    ["de", "Zahlbetrag   163, 27 €", "-"],
    ["en", "Amount due   £163.", "163.00"],
    ["de", "Zahlbetrag   163,- €", "163.00"],
  ])("in %s: %j", checkSum);
});

it.each([
  [
    "the whole of a plan",
    "Total   £300.00\n\nFirst instalment due   2 April 2027\nSecond instalment due   2 May 2027",
  ],
  ["the old price", "Last month we billed £62.00 for your lessons.\n\nPlease pay £#~ by 2 April."],
  [
    "a price without its fee",
    "Your bank returned the premium of £62.00. This has led to an admin fee of £4.50.\n\nPlease pay by 2 April.",
  ],
])("%s doesn't stand in for the sum that is asked for", (_, body) =>
  checkLetter("en", "Invoice", body, "04-02 -"),
);
