import { describe, expect, it } from "vitest";

import {
  checkLetter as check,
  dayOf,
  drawnPage,
  read,
  readLetter,
} from "../../../../test/suggestion/letters";

describe("a table of payments gives the next open one", () => {
  it.each([
    [
      "en",
      "Invoice",
      "Tuition   £200.00\nLunches   £100.00\nTotal     £300.00\n\n\n\n15 Feb 2027   £160.00   Paid\n15 Mar 2027   £140.00   To pay",
      "03-15 140.00",
    ],
    [
      "en",
      "Your payment plan",
      "Balance   £300.00\n\nDate          Amount    Status\n15 Feb 2027   £50.00    Paid\n15 Mar 2027   £60.00    To pay\n15 Apr 2027   £240.00   To pay",
      "03-15 60.00",
    ],
    [
      "en",
      "Your payment plan",
      "Balance   £300.00\n\nDate          Amount\n15 Mar 2027   £60.00\n15 Apr 2027   £240.00",
      "03-15 60.00",
    ],
    [
      "en",
      "Statement",
      "Total   £350.00\n\nDue date      Amount    Status\n15 Feb 2027   £50.00    Paid\n15 Mar 2027   £60.00    Upcoming\n15 Apr 2027   £240.00   Upcoming",
      "03-15 60.00",
    ],
    [
      "en",
      "Your arrangement",
      "Balance   £300.00\n\n15 Feb 2027   £50.00    Received\n15 Mar 2027   £60.00    Due\n15 Apr 2027   £240.00   Due",
      "03-15 60.00",
    ],
    [
      "de",
      "Ratenplan",
      "Restschuld   300,00 €\n\nTermin       Betrag     Stand\n15.02.2027   50,00 €    bezahlt\n15.03.2027   60,00 €    offen\n15.04.2027   240,00 €   offen",
      "03-15 60.00",
    ],
    [
      "de",
      "Zahlungsplan",
      "Gesamt   350,00 €\n\nFällig am    Betrag\n15.02.2027   50,00 €    bezahlt am 12.02.2027\n15.03.2027   60,00 €\n15.04.2027   240,00 €",
      "03-15 60.00",
    ],
    [
      "de",
      "Ratenvereinbarung",
      "Gesamt   300,00 €\n\nDatum        Betrag\n15.03.2027   60,00 €\n15.04.2027   240,00 €",
      "03-15 60.00",
    ],
    [
      "de",
      "Gebührenbescheid",
      "Jahresbetrag   230,00 €\n\nFälligkeiten\n15.02.2027 (bezahlt)   15.05.2027   15.08.2027\n50,00 €                60,00 €      120,00 €",
      "05-15 60.00",
    ],
    [
      "de",
      "Gebührenbescheid",
      "Jahresbetrag   230,00 €\n\nFälligkeiten\n15.02.2027     15.05.2027   15.08.2027\n50,00 €        60,00 €      120,00 €",
      "05-15 60.00",
    ],
    [
      "de",
      "Gebührenbescheid",
      "Jahresbetrag   230,00 €\n\nFällig am   15.02.2027   15.05.2027   15.08.2027\nBetrag      50,00 €      60,00 €      120,00 €\nStand       bezahlt      offen        offen",
      "05-15 60.00",
    ],
    [
      "fr",
      "Votre échéancier",
      "Total   350,00 €\n\nDate         Montant    État\n15/02/2027   50,00 €    Réglée\n15/03/2027   60,00 €    À venir\n15/04/2027   240,00 €   À venir",
      "03-15 60.00",
    ],
    [
      "es",
      "Plan de pagos",
      "Total   350,00 €\n\nFecha        Importe    Estado\n15/02/2027   50,00 €    Pagado\n15/03/2027   60,00 €    Pendiente\n15/04/2027   240,00 €   Pendiente",
      "03-15 60.00",
    ],
    [
      "it",
      "Piano di rientro",
      "Totale   350,00 €\n\nData         Importo    Stato\n15/02/2027   50,00 €    Pagata\n15/03/2027   60,00 €    Da pagare\n15/04/2027   240,00 €   Da pagare",
      "03-15 60.00",
    ],
    [
      "nl",
      "Uw betalingsregeling",
      "Totaal   € 350,00\n\nDatum        Bedrag     Status\n15-02-2027   € 50,00    Betaald\n15-03-2027   € 60,00    Open\n15-04-2027   € 240,00   Open",
      "03-15 60.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a price that rises by the day is the earliest", () => {
  it.each([
    [
      "en",
      "Penalty charge notice",
      "Paid by 17/03/2027              £40.00\nPaid 18/03/2027 to 31/03/2027   £80.00\nLater than that                 £120.00",
      "03-17 40.00",
    ],
    [
      "en",
      "Parking charge notice",
      "If you pay                      Amount\non or before 17/03/2027         £40.00\nfrom 18/03/2027                 £80.00\nonce it is with our agents      £120.00",
      "03-17 40.00",
    ],
    [
      "en",
      "Parking charge notice",
      "If paid within 14 days      £40.00\nIf paid within 28 days      £80.00\nAfter 28 days               £120.00",
      "03-17 40.00",
    ],
    [
      "fr",
      "Avis de contravention",
      "Montant à payer\njusqu'au 17/03/2027     45,00 €\nà partir du 18/03/2027  90,00 €\nensuite                 135,00 €",
      "03-17 45.00",
    ],
    [
      "es",
      "Multa de tráfico",
      "Si paga                  Importe\nhasta el 17/03/2027      50,00 €\ndesde el 18/03/2027      100,00 €\nmás tarde                150,00 €",
      "03-17 50.00",
    ],
    [
      "it",
      "Verbale di contravvenzione",
      "Pagamento             Importo\nentro il 17/03/2027   30,00 €\ndal 18/03/2027        60,00 €\nin seguito            90,00 €",
      "03-17 30.00",
    ],
    [
      "nl",
      "Boete",
      "Bij betaling          Bedrag\nvoor 17-03-2027       € 30,00\nvanaf 18-03-2027      € 60,00\nna een aanmaning      € 90,00",
      "03-17 30.00",
    ],
    [
      "de",
      "Rechnung",
      "Bei Zahlung          Betrag\nbis 17.03.2027       30,00 €\nab 18.03.2027        60,00 €\nam Veranstaltungstag  90,00 €",
      "03-17 30.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a fine for papers that don't come is not to pay", () => {
  it.each([
    [
      "en",
      "Final reminder",
      "Please send us your tax return by 2 April 2027.\n\nThe law allows for a fine of up to £1,000 in such cases.",
      "04-02 -",
    ],
    [
      "en",
      "Overdue: your annual return",
      "Please send us the form by 2 April 2027.\n\nIf you do not, you will have to pay a penalty of £100.",
      "04-02 -",
    ],
    [
      "en",
      "Overdue: your annual return",
      "Please send us the form by 2 April 2027.\n\nYou may have to pay a penalty of £100 for a late return.",
      "04-02 -",
    ],
    [
      "de",
      "Mahnung",
      "Bitte reichen Sie die Unterlagen bis zum 02.04.2027 ein.\n\nDas Gesetz sieht dafür eine Geldbuße von 500,00 € vor.",
      "04-02 -",
    ],
    [
      "fr",
      "Mise en demeure",
      "Merci de nous retourner votre déclaration avant le 2 avril 2027.\n\nUne amende d'un montant de 150 € pourra vous être appliquée par nos services.",
      "04-02 -",
    ],
    [
      "es",
      "Requerimiento",
      "Debe presentar la declaración antes del 2 de abril de 2027.\n\nSi no la presenta, deberá pagar una sanción por importe de 200 €.",
      "04-02 -",
    ],
    [
      "it",
      "Sollecito",
      "La preghiamo di inviare il modulo entro il 2 aprile 2027.\n\nLa legge prevede in questi casi una sanzione fino a euro 500,00.",
      "04-02 -",
    ],
    [
      "nl",
      "Aanmaning",
      "Stuur uw aangifte uiterlijk 2 april 2027 naar ons op.\n\nAls u dat niet doet, moet u een boete van € 385 betalen.",
      "04-02 -",
    ],
    [
      "nl",
      "Aanmaning",
      "Stuur uw aangifte uiterlijk 2 april 2027 naar ons op.\n\nDoet u dat niet? Dan moet u een boete van € 385 betalen.",
      "04-02 -",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a sum with a condition or a far date counts only if it is asked for", () => {
  it.each([
    [
      "en",
      "Reminder",
      "If you have not yet done so, please pay £45.00 into our account.\n\nDue date: 2 April 2027",
      "04-02 45.00",
    ],
    [
      "en",
      "Reminder",
      "If we do not receive £45.00 by 2 April 2027, the cost will be £70.00.",
      "04-02 45.00",
    ],
    [
      "en",
      "Invoice",
      "You can pay the fee of £45.00 online or at our office.\n\nDue date: 2 April 2027",
      "04-02 45.00",
    ],
    [
      "en",
      "Invoice",
      "The two visits add up to £45.00. Please pay by 2 April 2027.",
      "04-02 45.00",
    ],
    [
      "en",
      "Invoice",
      "Please pay by 2 April 2027.\n\nIf you need a paper copy of this invoice, the charge is £5.00.",
      "04-02 -",
    ],
    [
      "de",
      "Rechnung",
      "Zahlbar bis 02.04.2027.\n\nFalls Sie eine Zweitschrift benötigen, kostet diese bei uns 5,00 €.",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Please pay by 2 April 2027.\n\nFrom 1 September 2027 the fee will be £52.00.",
      "04-02 -",
    ],
    [
      "de",
      "Rechnung",
      "Zahlbar bis 02.04.2027.\n\nAb dem 01.09.2027 beträgt der Beitrag für alle Mitglieder 52,00 €.",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Your six-month premium is £90.00.\n\nPlease pay by 2 April 2027.",
      "04-02 90.00",
    ],
    [
      "en",
      "Invoice",
      "The fee is £48.00 for this season. Please pay by 2 April 2027.\n\nFrom 1 September 2027 the fee will be £52.00.",
      "04-02 48.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a bill that the direct debit leaves out is to pay", () => {
  it.each([
    [
      "en",
      "Invoice",
      "Total   £45.00\nDue date: 2 April 2027\n\nWe collect your rent by Direct Debit, but not this invoice.",
      "04-02 45.00",
    ],
    [
      "en",
      "Invoice",
      "Total   £45.00\nDue date: 2 April 2027\n\nYour rent is collected by Direct Debit. That does not cover this invoice.",
      "04-02 45.00",
    ],
    [
      "de",
      "Rechnung",
      "Gesamt   45,00 €\nZahlbar bis 02.04.2027\n\nIhre Beiträge buchen wir ab, diese Rechnung jedoch nicht.",
      "04-02 45.00",
    ],
    [
      "de",
      "Rechnung",
      "Gesamt   45,00 €\n\nDer Betrag muss bis 02.04.2027 eingehen. Ihre Beiträge werden abgebucht. Das gilt nicht für diese Rechnung.",
      "04-02 45.00",
    ],
    [
      "fr",
      "Facture",
      "Total   45,00 €\nÉchéance : 02/04/2027\n\nVos cotisations sont prélevées, mais pas cette facture.",
      "04-02 45.00",
    ],
    [
      "es",
      "Factura",
      "Total   45,00 €\nVencimiento: 02/04/2027\n\nSus cuotas se cargan en cuenta, pero esta factura no.",
      "04-02 45.00",
    ],
    [
      "it",
      "Fattura",
      "Totale   45,00 €\nScadenza: 02/04/2027\n\nIl canone viene addebitato in conto, ma non questa fattura.",
      "04-02 45.00",
    ],
    [
      "nl",
      "Factuur",
      "Totaal   € 45,00\nVervaldatum: 02-04-2027\n\nDe huur wordt afgeschreven, maar deze factuur niet.",
      "04-02 45.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("no sum stands in for one that is missing or a matter of choice", () => {
  it.each([
    [
      "en",
      "Invoice",
      "Total   £300.00\nDeposit   £100.00\nBalance due\n\nPlease pay by 2 April 2027.",
      "04-02 -",
    ],
    [
      "de",
      "Rechnung",
      "Gesamt   300,00 €\nAnzahlung   100,00 €\nZahlbetrag   2OO,OO\n\nZahlbar bis 02.04.2027.",
      "04-02 -",
    ],
    [
      "fr",
      "Facture",
      "Total TTC       300,00 €\nAcompte versé   100,00 €\n\nÉchéance : 02/04/2027",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Survey                       £400.00\nTravel, including parking    £30.00\n\nPlease pay by 2 April 2027.",
      "04-02 -",
    ],
    [
      "en",
      "Statement",
      "Visit      You owe\nCheck-up   £27.00\nX-ray      £10.00\n\nPlease pay by 2 April 2027.",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Members pay £45.00 for the season at our club. Guests pay £60.00 for the same.\n\nPlease pay by 2 April 2027.",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Please pay £45.00 for one child or £80.00 for two by 2 April 2027.",
      "04-02 -",
    ],
    [
      "de",
      "Rechnung",
      "Bitte überweisen Sie bis zum 02.04.2027 den Beitrag von 45,00 € (Einzelperson) oder 80,00 € (Familie).",
      "04-02 -",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a sum is left out where more or less than it is asked for", () => {
  it.each([
    [
      "de",
      "Rechnung",
      "Gesamt   84,50 €\nSie haben 20,00 € mit Kreditkarte gezahlt.\n\nFällig am 02.04.2027",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Total   £240.00\n\nPlease pay half by 2 April 2027 and the rest on arrival.",
      "04-02 -",
    ],
    [
      "de",
      "Rechnung",
      "Gesamt   240,00 €\n\nBitte überweisen Sie 30 % des Betrags bis zum 02.04.2027.",
      "04-02 -",
    ],
    [
      "fr",
      "Facture",
      "Total TTC   240,00 €\n\nUn acompte de 30 % est à verser avant le 2 avril 2027.",
      "04-02 -",
    ],
    ["en", "Invoice", "Total   £240.00\n\nA deposit of 25% is due by 2 April 2027.", "04-02 -"],
    ["en", "Invoice", "Total   £240.00\n\nThe first instalment is due by 2 April 2027.", "04-02 -"],
    [
      "it",
      "Fattura",
      "Totale   240,00 €\n\nLa prima rata scade il 2 aprile 2027, la seconda rata il 2 giugno 2027.",
      "04-02 -",
    ],
    [
      "nl",
      "Aanslag",
      "Totaal   € 240,00\n\nU betaalt in twee termijnen. De eerste termijn vervalt op 2 april 2027 en de tweede op 2 juni 2027.",
      "04-02 -",
    ],
    [
      "en",
      "Invoice",
      "Total   £240.00\n\nPlease pay by 2 April 2027 or call us about a payment plan.",
      "04-02 240.00",
    ],
    [
      "en",
      "Invoice",
      "Total   £240.00\n\nPlease pay by 2 April 2027, or 4% interest will be added.",
      "04-02 240.00",
    ],
    [
      "en",
      "Reminder",
      "Our invoice for £120.00 is unpaid. You have paid £50.00 so far. Please pay the rest by 2 April 2027.",
      "04-02 -",
    ],
    [
      "de",
      "Mahnung",
      "Rechnungsbetrag   120,00 €\nMahngebühr   5,00 €\n\nBitte überweisen Sie den Betrag zuzüglich Mahngebühr bis zum 02.04.2027.",
      "04-02 -",
    ],
    ["en", "Reminder", "Please pay £120.00 plus a late fee of £10.00 by 2 April 2027.", "04-02 -"],
    [
      "fr",
      "Relance",
      "Merci de régler 120,00 € plus 10,00 € de frais de relance avant le 2 avril 2027.",
      "04-02 -",
    ],
    ["en", "Invoice", "Please pay £100.00 plus VAT by 2 April 2027.", "04-02 -"],
    ["de", "Rechnung", "Bitte überweisen Sie 100,00 € zzgl. MwSt. bis zum 02.04.2027.", "04-02 -"],
    [
      "en",
      "Reminder",
      "Please pay £120.00 plus a late fee of £10.00, a total of £130.00, by 2 April 2027.",
      "04-02 130.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("the reference is the one that is asked for", () => {
  it.each([
    [
      "de",
      "Rechnung",
      "Rechnung Nr. 2291\nGesamt 20,00 €\n\nAls Zahlungsreferenz führen Sie bitte 77/0644 an.",
      "- 20.00 77/0644",
    ],
    [
      "de",
      "Rechnung",
      "Rechnung Nr. 2291\nGesamt 20,00 €\n\nAls Verwendungszweck geben Sie bitte unbedingt 77/0644 an.",
      "- 20.00 77/0644",
    ],
    [
      "en",
      "Invoice",
      "Invoice no. 2291\nTotal £20.00\n\nAs the payment reference, please always use 77/0644.",
      "- 20.00 77/0644",
    ],
    [
      "fr",
      "Facture",
      "Facture n° 2291\nTotal 20,00 €\n\nEn libellé de votre virement, merci de mettre 77/0644.",
      "- 20.00 77/0644",
    ],
    [
      "es",
      "Factura",
      "Factura n.º 2291\nTotal 20,00 €\n\nEn el concepto de la transferencia debe figurar 77/0644.",
      "- 20.00 77/0644",
    ],
    [
      "it",
      "Fattura",
      "Fattura n. 2291\nTotale 20,00 €\n\nNella causale del bonifico va riportato 77/0644.",
      "- 20.00 77/0644",
    ],
    [
      "nl",
      "Factuur",
      "Factuurnummer 2291\nTotaal € 20,00\n\nAls omschrijving vult u bij uw betaling 77/0644 in.",
      "- 20.00 77/0644",
    ],
    [
      "en",
      "Invoice",
      "Invoice no. 2291\nTotal £20.00\n\nUse your surname as the reference and send it to 31926819.",
      "- 20.00 -",
    ],
    [
      "it",
      "Fattura",
      "Totale    20,00 €\n\nIBAN      IT60X0542811101000000123456\nCausale   fattura 88/2027",
      "- 20.00 fattura 88/2027",
    ],
    [
      "it",
      "Fattura",
      "Totale    20,00 €\n\nCausale   fattura 88/2027\nModalità  bonifico 30 gg",
      "- 20.00 fattura 88/2027",
    ],
    [
      "nl",
      "Factuur",
      "Totaal    € 20,00\n\nIBAN               NL91 ABNA 0417 1643 00\nBetalingskenmerk   factuur 88-2027",
      "- 20.00 factuur 88-2027",
    ],
    [
      "de",
      "Rechnung",
      "Gesamt 20,00 €\n\nVerwendungszweck: DE89370400440532013000 RE 88",
      "- 20.00 -",
    ],
  ])("in %s, under %j: %j", check);
});

it("pairs a total with its label across a curled page", () => {
  const page = drawnPage(`#Tern Clinic Ltd
4 Weir Road, York YO1 7HH
3 March 2027

#Invoice

Visit                                                  You owe
Check-up                                               £21.00
Plaster                                                £14.00


Balance due                                                    £35.00

Please pay by 2 April 2027.`);
  const { flatBox } = page.lines.find(({ text }) => text === "£35.00");
  flatBox.y += 0.8 * flatBox.height;
  expect(read(page).document?.payment?.amount?.value).toBe("35.00");
});

it.each([
  ["Halifax, NS B3H 1A1", "CAD"],
  ["Hobart TAS 7000", "AUD"],
  ["Tacoma, WA 98402", "USD"],
  ["Halifax, NS B3H 1A1\nAll prices in USD", "USD"],
])("takes the dollar of %j for %s", (town, currency) => {
  const text = `Tern Glass Inc\n4 Weir Road\n${town}\n\nInvoice no. 2291\n\nGlazing   $80.00\nTotal due   $80.00\nDue date: April 2, 2027`;
  expect(read(text, "en-US").document?.payment?.currency).toBe(currency);
});

describe("a letter that has lost its layout", () => {
  it.each([
    ["en", "Invoice", "Total\n£90.00\n\nChild\n£40.00\nAdult\n£80.00\nFamily\n£120.00", "- 90.00"],
    ["en", "Invoice", "Total $20.00\n\nADD $1.00 TO YOUR PAYMENT FOR THE PARK", "- 20.00 -"],
  ])("in %s, under %j: %j", check);
});

it.each([
  ["en-GB", "Please pay 45 EUR to DE89 3704 0044 0532 0130 00 by Friday", "45.00"],
  ["en-GB", "Can you send me £18.50 by Friday? Sort code 20-45-77, account 31926819", "18.50"],
  ["de", "Bitte überweise 45 € bis Freitag auf DE89 3704 0044 0532 0130 00", "45.00"],
  ["it", "Versa 45 € entro venerdì su IT60X0542811101000000123456", "45.00"],
  ["en-GB", "Send Ada my IBAN DE89 3704 0044 0532 0130 00 by Friday", undefined],
])("reads the payment of a short message, in %s: %j", (locale, text, sum) => {
  const suggestion = read(text, locale);
  expect([dayOf(suggestion), suggestion.document?.payment?.amount?.value]).toEqual(["03-12", sum]);
});

const BILLS = {
  en: ["Invoice", "Amount due   £240.00\nDue date   31 March 2027"],
  de: ["Rechnung", "Rechnungsbetrag   240,00 €\nFällig am   31.03.2027"],
  fr: ["Facture", "Net à payer   240,00 €\nÉchéance   31/03/2027"],
  es: ["Factura", "Total a pagar   240,00 €\nVencimiento   31/03/2027"],
  it: ["Fattura", "Totale da pagare   240,00 €\nScadenza   31/03/2027"],
  nl: ["Factuur", "Te betalen   € 240,00\nVervaldatum   31-03-2027"],
};
const checkBillStands = (language, remark) => {
  const [heading, sums] = BILLS[language];
  check(language, heading, `${sums}\n\n${remark}`, "03-31 240.00");
};

describe("an advert's date is not the bill's", () => {
  it.each([
    ["en", "Book a gutter clean by 20 March and pay £49 instead of £69."],
    ["en", "Order your winter logs before 20 March and pay only £80 a load."],
    ["en", "Schedule your spring service by March 20 and pay nothing for parts."],
    ["en", "Sign up for our care plan by 20 March and pay just £9 for the first visit."],
    ["de", "Buchen Sie bis zum 20.03.2027 eine Wartung und zahlen Sie 49 € statt 69 €."],
    ["fr", "Réservez votre ramonage avant le 20 mars et payez 49 € au lieu de 69 €."],
    ["es", "Reserve su revisión antes del 20 de marzo y pague 49 € en lugar de 69 €."],
    ["it", "Prenota la manutenzione entro il 20 marzo e paghi 49 € invece di 69 €."],
    ["nl", "Boek vóór 20 maart een onderhoudsbeurt en betaal € 49 in plaats van € 69."],
  ])("%s: %s", checkBillStands);
});

describe("a direct debit that is only suggested settles nothing", () => {
  it.each([
    ["en", "Prefer to pay monthly?\nTwelve Direct Debits of £20.00, on the 1st or the 15th."],
    ["en", "Why not spread the cost?\nWe collect twelve payments of £20.00."],
    ["de", "Lieber monatlich zahlen?\nZwölf Lastschriften zu je 20,00 €, ohne Aufpreis."],
    ["de", "Sie möchten es einfacher?\nWir buchen jeden Monat 20,00 € ab."],
    [
      "fr",
      "Et si vous étaliez la dépense ?\nDix prélèvements de 24,00 €, à la date de votre choix.",
    ],
    [
      "fr",
      "Envie de payer en plusieurs fois ?\nDix prélèvements de 24,00 €, à la date de votre choix.",
    ],
    ["es", "¿Prefiere pagar mes a mes?\nLe cargaremos doce recibos de 20,00 €."],
    ["it", "Preferisce pagare a rate?\nAddebitiamo 20,00 € il primo di ogni mese."],
    ["nl", "Liever per maand betalen?\nWij schrijven twaalf keer € 20,00 af."],
  ])("%s: %s", checkBillStands);
});

describe("last year's payment settles nothing", () => {
  it.each([
    ["en", "Your 2026 subscription has been paid in full."],
    ["en", "The fee for 2026 was paid on 12 March 2026, thank you."],
    ["de", "Der Beitrag 2026 ist bereits bezahlt."],
    ["fr", "La cotisation 2026 a été réglée le 12/03/2026."],
    ["es", "La cuota de 2026 ya está pagada."],
    ["it", "La quota 2026 risulta pagata il 12/03/2026."],
    ["nl", "De contributie over 2026 is reeds voldaan."],
  ])("%s: %s", checkBillStands);
});

describe("a day to wait for is no deadline", () => {
  it.each([
    [
      "en",
      "Your new card",
      "Your card is on its way. Please wait until 25 March before you call us.",
      "- -",
    ],
    ["en", "Your refund", "Please allow until 25 March for the money to arrive.", "- -"],
    ["de", "Ihre neue Karte", "Bitte warten Sie bis zum 25. März, bevor Sie nachfragen.", "- -"],
    ["de", "Ihre neue Karte", "Bitte fragen Sie nicht vor dem 25. März nach.", "- -"],
    [
      "fr",
      "Votre nouvelle carte",
      "Merci de patienter jusqu'au 25 mars avant de nous appeler.",
      "- -",
    ],
    [
      "es",
      "Su nueva tarjeta",
      "Por favor, espere hasta el 25 de marzo para pedir un duplicado.",
      "- -",
    ],
    [
      "it",
      "La sua nuova tessera",
      "La preghiamo di attendere fino al 25 marzo prima di chiedere un duplicato.",
      "- -",
    ],
    ["nl", "Uw nieuwe pas", "Wij vragen u tot 25 maart te wachten met bellen.", "- -"],
    ["en", "Renew your permit", "Don't wait, please renew by 25 March.", "03-25 -"],
    ["en", "Renew your permit", "Please renew by 25 March to avoid a wait.", "03-25 -"],
    [
      "fr",
      "Votre dossier",
      "Merci de renvoyer le formulaire sans attendre et avant le 25 mars.",
      "03-25 -",
    ],
  ])("%s, %s: %s", check);
});

describe("of an old and a new price, the new one counts", () => {
  it.each([
    [
      "en",
      "Your subscription",
      "Item       2026      2027\nAdult      £95.00    £80.00\nLocker     £10.00    £10.00\nTotal      £105.00   £90.00\nSubscriptions fall due on 1 April 2027, and a bank transfer is the easiest for us.",
      "04-01 90.00",
    ],
    [
      "en",
      "Your renewal",
      "Item       Last year   This year\nAdult      £95.00      £80.00\nLocker     £10.00      £10.00\nTotal      £105.00     £90.00\n\nPlease pay by 1 April 2027.",
      "04-01 90.00",
    ],
    [
      "de",
      "Beitragsrechnung",
      "Posten     bisher     neu\nTennis     95,00 €    80,00 €\nSpind      10,00 €    10,00 €\nSumme      105,00 €   90,00 €\n\nBitte überweisen Sie bis zum 01.04.2027.",
      "04-01 90.00",
    ],
    [
      "fr",
      "Avis d'échéance",
      "Garantie   2027       2026\nBase       80,00 €    95,00 €\nTaxes      10,00 €    10,00 €\nTotal      90,00 €    105,00 €\n\nMerci de régler avant le 1er avril 2027.",
      "04-01 90.00",
    ],
    [
      "es",
      "Factura",
      "Concepto   2026/27    2027/28\nSocio      95,00 €    80,00 €\nTaquilla   10,00 €    10,00 €\nTotal      105,00 €   90,00 €\n\nPague antes del 1 de abril de 2027.",
      "04-01 90.00",
    ],
    [
      "it",
      "Avviso di pagamento",
      "Voce       Anno 2026   Anno 2027\nSocio      95,00 €     80,00 €\nArmadio    10,00 €     10,00 €\nTotale     105,00 €    90,00 €\n\nLa preghiamo di pagare con bonifico entro il 1 aprile 2027.",
      "04-01 90.00",
    ],
    [
      "nl",
      "Factuur",
      "Post       Oud        Nieuw\nLid        € 95,00    € 80,00\nKluis      € 10,00    € 10,00\nTotaal     € 105,00   € 90,00\n\nWij vragen u te betalen vóór 1 april 2027.",
      "04-01 90.00",
    ],
  ])("%s, %s: %s", check);
});

describe("a deposit that is asked for has its sum in the table", () => {
  it.each([
    [
      "en",
      "School trip",
      "The trip costs £200. Please pay the deposit by 24 March.\n\nPayment   Amount    By\nDeposit   £40.00    24 March\nRest      £160.00   5 May\n\nFamilies who get a grant pay £90 in total.",
      "03-24 40.00",
    ],
    [
      "en",
      "School trip",
      "Please pay the deposit by 24 March.\n\nWith a grant you pay £90 in total.",
      "03-24 -",
    ],
    [
      "de",
      "Klassenfahrt",
      "Die Fahrt kostet 200 €. Bitte überweisen Sie die Anzahlung bis zum 24. März.\n\nZahlung     Betrag     Bis\nAnzahlung   40,00 €    24. März\nRest        160,00 €   5. Mai\n\nGeschwister zahlen insgesamt 90 €.",
      "03-24 40.00",
    ],
    [
      "fr",
      "Voyage scolaire",
      "Le séjour coûte 200 €. Merci de verser l'acompte avant le 24 mars.\n\nVersement   Montant    Avant le\nAcompte     40,00 €    24 mars\nSolde       160,00 €   5 mai",
      "03-24 40.00",
    ],
    [
      "es",
      "Viaje de estudios",
      "El viaje cuesta 200 €. Deben abonar la señal antes del 24 de marzo.\n\nPago    Importe    Hasta\nSeñal   40,00 €    24 de marzo\nResto   160,00 €   5 de mayo",
      "03-24 40.00",
    ],
    [
      "it",
      "Gita scolastica",
      "La gita costa 200 €. Si prega di versare l'acconto entro il 24 marzo.\n\nVersamento   Importo    Entro\nAcconto      40,00 €    24 marzo\nSaldo        160,00 €   5 maggio",
      "03-24 40.00",
    ],
    [
      "nl",
      "Schoolreis",
      "De reis kost € 200. Wilt u de aanbetaling vóór 24 maart overmaken?\n\nBetaling      Bedrag     Uiterlijk\nAanbetaling   € 40,00    24 maart\nRest          € 160,00   5 mei",
      "03-24 40.00",
    ],
  ])("%s, %s: %s", check);
});

describe("a price can follow the sentence with the date", () => {
  it.each([
    [
      "en",
      "Renew your permit",
      "Please renew by 31 March. A permit costs £96.00.\n\nOr pay £25.00 a quarter. A visitor's permit costs £30.00.",
      "03-31 96.00",
    ],
    [
      "de",
      "Verlängerung Ihres Parkausweises",
      "Bitte verlängern Sie bis zum 31. März. Der Ausweis kostet 96,00 €.\n\nEin Gästeausweis kostet 30,00 €.",
      "03-31 96.00",
    ],
    [
      "fr",
      "Renouvellement de votre carte",
      "Merci de renouveler avant le 31 mars. La carte coûte 96,00 €.\n\nUne carte visiteur coûte 30,00 €.",
      "03-31 96.00",
    ],
    [
      "es",
      "Renovación de su tarjeta",
      "Debe renovar antes del 31 de marzo. La tarjeta cuesta 96,00 €.\n\nLa de visitante cuesta 30,00 €.",
      "03-31 96.00",
    ],
    [
      "it",
      "Rinnovo del permesso",
      "Deve rinnovare entro il 31 marzo. Il permesso costa 96,00 €.\n\nQuello per gli ospiti costa 30,00 €.",
      "03-31 96.00",
    ],
    [
      "nl",
      "Verleng uw vergunning",
      "Verleng vóór 31 maart. De vergunning kost € 96,00.\n\nEen bezoekerspas kost € 30,00.",
      "03-31 96.00",
    ],
    [
      "en",
      "Renew your permit",
      "A permit costs £96.00.\n\nPlease renew by 31 March. A replacement for a lost permit costs £10.00.",
      "03-31 -",
    ],
    [
      "en",
      "Renew your permit",
      "Please renew by 31 March. A car costs £96.00 and a van costs £140.00.",
      "03-31 -",
    ],
  ])("%s, %s: %s", check);
});

describe("the reference is no season, postcode or prefix", () => {
  it.each([
    [
      "en",
      "Subscriptions",
      "Please pay £90.00 by 31 March. Our account is 11223344, sort code 20-11-22, and your reference is AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "en",
      "Subscriptions",
      "Please pay £90.00 by 31 March, quoting your reference AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "de",
      "Beitrag",
      "Bitte überweisen Sie 90,00 € bis zum 31. März. Ihre Referenz lautet AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "fr",
      "Cotisation",
      "Merci de régler 90,00 € avant le 31 mars en rappelant votre référence AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "es",
      "Cuota",
      "Pague 90,00 € antes del 31 de marzo. Su referencia es AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "it",
      "Quota",
      "Versi 90,00 € entro il 31 marzo. Il suo riferimento è AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "nl",
      "Contributie",
      "Maak € 90,00 vóór 31 maart over. Uw kenmerk is AF0417.",
      "03-31 90.00 AF0417",
    ],
    [
      "nl",
      "Herinnering contributie 2026-2027",
      "Factuur 2627-0112 staat nog open. Wilt u € 90,00 vóór 31 maart overmaken onder vermelding van het factuurnummer?",
      "03-31 90.00 2627-0112",
    ],
    [
      "en",
      "Invoice",
      "Invoice number   INV-0417\nAmount due       £90.00\nDue date         31 March 2027",
      "03-31 90.00 INV-0417",
    ],
    [
      "en",
      "Invoice",
      "           12 Cedar Lane\nCustomer   Salem Oregon 97301\n\nAmount due   £90.00\nDue date     31 March 2027",
      "03-31 90.00 -",
    ],
    [
      "en",
      "Time to recertify",
      "Case number   AF-204417\nDue: 31 March 2027\n\nSend us the form with a recent electric bill.",
      "03-31 - -",
    ],
  ])("%s, %s: %s", check);
});

describe("a direct debit stands whatever is said of earlier bills", () => {
  it.each([
    [
      "it",
      "Fattura",
      "Totale da pagare   240,00 €\nScadenza   31/03/2027\n\nLa somma sarà addebitata sul suo conto alla scadenza. | versamenti precedenti sono in regola.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nAs with your previous bills, this will be collected by Direct Debit.",
      "- -",
    ],
    [
      "de",
      "Rechnung",
      "Rechnungsbetrag   240,00 €\nFällig am   31.03.2027\n\nWie bisher buchen wir den Betrag von Ihrem Konto ab.",
      "- -",
    ],
    [
      "fr",
      "Facture",
      "Net à payer   240,00 €\nÉchéance   31/03/2027\n\nComme l'an dernier, ce montant sera prélevé sur votre compte.",
      "- -",
    ],
    [
      "es",
      "Factura",
      "Total a pagar   240,00 €\nVencimiento   31/03/2027\n\nComo el año pasado, el importe se cargará en su cuenta.",
      "- -",
    ],
    [
      "it",
      "Fattura",
      "Totale da pagare   240,00 €\nScadenza   31/03/2027\n\nCome per le bollette precedenti, la somma sarà addebitata sul suo conto.",
      "- -",
    ],
    [
      "nl",
      "Factuur",
      "Te betalen   € 240,00\nVervaldatum   31-03-2027\n\nNet als vorig jaar wordt het bedrag van uw rekening afgeschreven.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nYour previous bill was collected by Direct Debit.",
      "03-31 240.00",
    ],
  ])("%s, %s: %s", check);
});

describe("what only looks like an offer, an old payment or an old price", () => {
  it.each([
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nHow can I pay?\nThere is no need: we will collect it by Direct Debit.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nWhat happens to my monthly payment?\nWe will collect £240.00 on 31 March.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nInvoice 2026/118 has been paid in full.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Amount due   £240.00\nDue date   31 March 2027\n\nPaid in full on December 28, 2026.",
      "- -",
    ],
    [
      "en",
      "Invoice",
      "Total £240.00\n\nTo book your place we must receive £240.00 by 31 March.",
      "03-31 240.00",
    ],
    ["nl", "Factuur", "Totaal € 24,00\n\nWilt u het boek vóór 31 maart betalen?", "03-31 24.00"],
    [
      "de",
      "Rechnung",
      "Gesamtbetrag 240,00 €\n\nBitte buchen Sie den Betrag bis zum 31.03.2027 auf unser Konto.",
      "03-31 240.00",
    ],
    [
      "en",
      "Invoice",
      "Previous balance   New charges   Total due\n£150.00            £90.00        £240.00\n\nPlease pay by 31 March.",
      "03-31 240.00",
    ],
    [
      "en",
      "Invoice",
      "Item      2026      2027     Total\nRates     £50.00    £60.00   £110.00\nWater     £10.00    £20.00   £30.00\nTotal     £60.00    £80.00   £140.00\n\nPlease pay by 31 March.",
      "03-31 140.00",
    ],
    [
      "en",
      "Invoice",
      "Invoice no. 4471\n\nYour reference is PO-8812. Please pay £240.00 by 31 March.",
      "03-31 240.00 4471",
    ],
    [
      "en",
      "Invoice no. 4471",
      "We have sent the order with your reference PO-8812. Please pay £240.00 by 31 March.",
      "03-31 240.00 4471",
    ],
    [
      "en",
      "Booking confirmation",
      "Total   £600.00\n\nDeposit   £100.00\n\nPlease pay the rent and deposit by 31 March.",
      "03-31 -",
    ],
  ])("%s, %s: %s", check);
});

describe("a table that has lost its layout", () => {
  it.each([
    [
      "en",
      "Penalty notice",
      "Postage\n£15.00\nReduced fine, pay by 17/03/2027\n£44.00\nFull fine, pay by 07/05/2027\n£57.00",
      "03-17 44.00",
    ],
    [
      "en",
      "Your payment plan",
      "You have paid £200.00 of £640.00, and so the balance of £440.00 is to be paid as follows:\nfirst by 15/03/2027 £150.00\nthen by 15/04/2027 £290.00",
      "03-15 150.00",
    ],
    [
      "de",
      "Rechnung",
      "Total CHF 300.00\nZahlbar bis 02.04.2027\n\nZahlteil\nWährung Betrag\nCHF 200.00",
      "04-02 200.00",
    ],
  ])("in %s, under %j: %j", check);
});

describe("a debit that failed is to pay by hand, although the next one will be collected", () => {
  it.each([
    [
      "fr",
      "Rejet de votre prélèvement",
      "Merci de régler 71,30 € avant le 20 mars en indiquant votre numéro de contrat.\n\nLa mensualité suivante sera prélevée le 1er avril.",
      "03-20 71.30",
    ],
    [
      "nl",
      "Automatische incasso mislukt",
      "Maak € 71,30 uiterlijk 20 maart over onder vermelding van 50448120.\n\nDe premie van april schrijven wij gewoon af.",
      "03-20 71.30",
    ],
  ])("in %s", check);
});

it('tells the "du" of "total du mois" from "total dû"', () => {
  const bill = (rows) => `${rows}\n\nÀ régler avant le 26/03/2027.`;
  check(
    "fr",
    "Facture",
    bill("Total du mois   104,70 €\n\n\n\n\nNet à payer   87,15 €"),
    "03-26 87.15",
  );
  check("fr", "Facture", bill("Total   104,70 €\n\n\n\n\nTotal du   87,15 €"), "03-26 87.15");
});

describe("no other account stands in for one that was misread", () => {
  const [PAYEE, MISREAD, OTHER] = [
    "DE89 3704 0044 0532 0130 00",
    "DE89 3704 0044 0532 0180 00",
    "DE02 1203 0000 0000 2020 51",
  ];
  it.each([
    [`Die Lastschrift von ${OTHER} kam zurück.`, undefined],
    [`Für Kautionen führen wir ${OTHER}.`, undefined],
    [`IBAN ${PAYEE}`, PAYEE.replaceAll(" ", "")],
  ])("%s", (rest, iban) => {
    const body = `Bitte überweisen Sie 20,00 € bis 02.04.2027 auf ${MISREAD}.\n\n\n\n\n\n${rest}`;
    expect(readLetter("de", "Rechnung", body).document?.payment?.iban?.value).toBe(iban);
  });
});

it("asks for the rest of a bill that an insurer has settled in part", () =>
  check(
    "en",
    "Your account",
    "Your insurer has now settled the claim.\n\nPlease send us the last £86.20 by 19 March.",
    "03-19 86.20",
  ));

it('takes the total of a column headed "Outstanding"', () =>
  check(
    "en",
    "Payment reminder",
    "Invoice   Outstanding\n4401      £79.90\n4402      £49.95\nTotal     £129.85\n\nPlease pay by 19 March.",
    "03-19 129.85",
  ));

describe('"we take" and "we collect" settle a bill only where they mean its money', () => {
  it.each([
    ["We take cards over the phone, and cash or cheques at the depot.", "03-26 87.15"],
    ["We take payment by card at reception.", "03-26 87.15"],
    ["We take your privacy seriously.", "03-26 87.15"],
    ["Your old boiler will be collected by our driver.", "03-26 87.15"],
    ["We will take the money from your bank account.", "- -"],
    ["We will take the payment on the due date.", "- -"],
    ["We'll collect it as usual.", "- -"],
    ["We will collect £87.15 from your card.", "- -"],
  ])("%s", (sentence, expected) =>
    check("en", "Invoice", `Total   £87.15\n\nDue date: 26 March 2027\n\n${sentence}`, expected),
  );
});
