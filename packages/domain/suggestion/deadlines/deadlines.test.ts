import { describe, expect, it } from "vitest";

import { dayOf, drawnPage, read, readLetter } from "../../../../test/suggestion/letters";

const expectDay = (language, heading, body, day) =>
  expect(dayOf(readLetter(language, heading, body))).toBe(day);

describe("the day to pay", () => {
  it.each([
    ["en", "Invoice", "We should be glad to have your cheque by 26 March.", "03-26"],
    [
      "en",
      "Your account",
      "The £48.20 has to be in our bank by Friday 26th March at the latest.",
      "03-26",
    ],
    ["en", "Invoice", "You have until 26 March 2027 to settle.", "03-26"],
    ["en", "Tax bill", "Taxes become delinquent if not paid by April 10, 2027.", "04-10"],
    ["en", "Invoice", 'Please pay by 19" March.', "03-19"],
    [
      "en",
      "Invoice",
      "To avoid a late fee, make sure we have your payment before 26 March.",
      "03-26",
    ],
    ["en", "Invoice", "Please pay by 26 March, or call us if you have a query.", "03-26"],
    ["de", "Rechnung", "Den Betrag erwarten wir bis zum 26.03.2027 auf unserem Konto.", "03-26"],
    ["de", "Rechnung", "Über Ihren Ausgleich bis 26. März würden wir uns freuen.", "03-26"],
    ["de", "Bescheid über Hundesteuer", "Die Steuer ist am 01.04.2027 zu entrichten.", "04-01"],
    [
      "de",
      "Verwarnung",
      "Die Verwarnung wird nur wirksam, wenn Sie innerhalb von zwei Wochen zahlen.",
      "03-17",
    ],
    ["fr", "Facture", "Nous attendons votre virement pour le 26 mars 2027.", "03-26"],
    ["fr", "Facture", "La somme est à acquitter d'ici le 26/03/2027.", "03-26"],
    ["es", "Recibo", "El periodo de pago va del 1 de marzo al 30 de abril de 2027.", "04-30"],
    ["es", "Factura", "Puede abonarla en cualquier oficina hasta el 26 de marzo.", "03-26"],
    ["it", "Fattura", "L'importo va corrisposto non oltre il 26 marzo 2027.", "03-26"],
    ["es", "Recibo", "Le comunicamos que puede pagar hasta el 26 de marzo.", "03-26"],
    ["de", "Darlehen", "Die nächste Rate von 210,00 € ist am 01.04.2027 fällig.", "04-01"],
    ["it", "Bolletta", "Quando scade?\n26/03/2027", "03-26"],
    ["nl", "Factuur", "Wij zien uw betaling graag vóór 26 maart tegemoet.", "03-26"],
    ["nl", "Factuur", "Het bedrag moet op 26 maart 2027 op onze rekening staan.", "03-26"],
  ])("in %s, %s: %j", expectDay);

  it.each([
    ["en", "Invoice", "Terms: Net 30", "04-02"],
    ["en", "Invoice", "Terms: 2/10 net 30", "04-02"],
    ["en", "Invoice", "Payment terms: 30 days end of month", "04-30"],
    ["en", "Invoice", "Payment is due twenty-one days after the invoice date.", "03-24"],
    ["de", "Rechnung", "20 Tage netto", "03-23"],
    ["de", "Rechnung", "Zahlungsziel: 14 Tage", "03-17"],
    ["de", "Gebührenbescheid", "Die Gebühr wird einen Monat nach Bekanntgabe fällig.", "04-03"],
    ["fr", "Facture", "Règlement à 45 jours fin de mois", "04-30"],
    ["fr", "Facture", "Merci de régler sous quinzaine.", "03-17"],
    ["es", "Factura", "Pago: 30 días", "04-02"],
    ["es", "Factura", "Forma de pago: transferencia a 30 días", "04-02"],
    ["it", "Fattura", "Bonifico 60 gg d.f.", "05-02"],
    ["it", "Verbale", "Il pagamento deve avvenire entro trenta giorni dalla notifica.", "04-02"],
    ["nl", "Factuur", "Graag betalen binnen 14 dagen.", "03-17"],
  ])("counts from the letter's own date in %s, %s: %j", expectDay);

  it.each([
    ["en", "Invoice", "Terms: Net 14\nDue date: 22/03/2027", "03-22"],
    [
      "en",
      "Penalty charge",
      "Pay £70 within 28 days. It is reduced to £35 if paid within 14 days.",
      "03-17",
    ],
    [
      "de",
      "Rechnung",
      "Zahlbar bis 02.04.2027. Bei Zahlung bis 13.03.2027 gewähren wir 2 % Skonto.",
      "03-13",
    ],
    [
      "de",
      "Grundsteuerbescheid",
      "Die Raten sind am 15.02.2027, 15.05.2027 und 15.08.2027 fällig.",
      "05-15",
    ],
    [
      "de",
      "Abgabenbescheid",
      "Fällig   15.02.2027   15.05.2027\nBetrag   81,00        80,00",
      "05-15",
    ],
    ["en", "Final notice", "It was due on 12 February. Please pay by 19 March.", "03-19"],
    [
      "en",
      "Final notice",
      "It was due on 12 February. Unless we receive it by 19 March, we will suspend your line.",
      "03-19",
    ],
    [
      "de",
      "Mahnung",
      "Sollte bis zum 19.03.2027 kein Geld eingehen, sperren wir den Anschluss.",
      "03-19",
    ],
  ])("is the right one of several in %s, %s: %j", expectDay);

  it.each([
    "Queries must be raised within 7 days.",
    "You may cancel within 14 days.",
    "We answer within 10 working days.",
    "Our office is closed on 15 March.",
    "Delivery date: 15/03/2027",
    "Your card expires on 15/03/2027.",
    "Please tell us within 14 days if you move house.",
    "Switch to Direct Debit by 15 March and get a £10 discount.",
    "We will send a statement to you, as every year, by 15 March.",
    "Payments received after 15 March will appear on your next bill.",
    "Join us for our open day on Saturday 20 March at 10am.",
    "Please allow 10 working days for a cheque to reach us.",
    "Old meters are returned to the maker by 15 March.",
    "Return unwanted goods within 14 days of delivery.",
  ])("is not beaten by %j", (other) =>
    expectDay("en", "Invoice", `Due date: 02/04/2027\n\n${other}`, "04-02"),
  );

  it("is today, with the reason, when it has passed or is at once", () => {
    const overdue = readLetter(
      "en",
      "Overdue bill",
      "It was due on 12 February.\n\nYour contract ends on 9 October 2027.",
    );
    expect(overdue.due).toMatchObject({ due: { date: "2027-03-10" }, wasDue: "2027-02-12" });
    const atOnce = readLetter("de", "Rechnung", "Der Betrag ist sofort fällig.");
    expect(atOnce.due).toMatchObject({ due: { date: "2027-03-10" }, isAtOnce: true });
    expect(readLetter("de", "2. Mahnung", "Offen sind 80,00 €.").due?.isAtOnce).toBe(true);
    const laterInstalment =
      "The first instalment was due on 1 February. The second instalment is due on 1 May.";
    expect(readLetter("en", "Payment reminder", laterInstalment).due?.wasDue).toBe("2027-02-01");
  });
});

describe("the day to send or renew", () => {
  it.each([
    ["en", "Choir tour", "We need the slip back no later than Monday 22 March.", "03-22"],
    [
      "en",
      "Choir tour",
      "We leave on Friday 7 May at 8am. Slips to the office by 22 March, please.",
      "03-22",
    ],
    [
      "en",
      "Your details",
      "If we have not heard from you by 22 March, we will close your file.",
      "03-22",
    ],
    ["en", "Time to renew your permit", "Your permit expires on 30 April 2027.", "04-30"],
    [
      "en",
      "Your licence",
      "Your licence for the stall in the market runs out on 31 March 2027.",
      "03-31",
    ],
    ["de", "Mietvertrag", "Ihre Zustimmung brauchen wir bis zum Ablauf des 31.05.2027.", "05-31"],
    ["en", "Your tariff", "There is nothing to pay. We need your choice by 22 March.", "03-22"],
    ["en", "Clubs", "Please return the holiday club card by 22 March.", "03-22"],
    [
      "fr",
      "Votre contrat",
      "Merci de nous retourner l'attestation de garantie avant le 22 mars.",
      "03-22",
    ],
    ["it", "Iscrizioni", "Le iscrizioni sono aperte fino al 22 marzo.", "03-22"],
    ["en", "Enrolment form", "Submit it by 5 p.m. ET on Monday, March 22.", "03-22"],
    ["en", "Your right to object", "You may object in writing until 22 March 2027.", "03-22"],
    ["de", "Ihr Antrag", "Lassen Sie uns die Nachweise bis Ende März zukommen.", "03-31"],
    ["de", "Anhörung", "Sie haben Gelegenheit, sich bis zum 22.03.2027 zu äußern.", "03-22"],
    ["de", "Fehlende Unterlagen", "Als Termin haben wir uns den 22.03.2027 vorgemerkt.", "03-22"],
    [
      "fr",
      "Votre dossier",
      "Vous disposez d'un mois à compter de la date de ce courrier pour nous répondre.",
      "04-03",
    ],
    ["fr", "Inscription à la cantine", "Les dossiers sont reçus du 15 au 26 mars 2027.", "03-26"],
    [
      "es",
      "Requerimiento",
      "Se le concede un plazo de diez días hábiles para aportar el contrato.",
      "03-17",
    ],
    ["es", "Matrícula", "El plazo finaliza el 22 de marzo de 2027.", "03-22"],
    ["it", "Iscrizione alla mensa", "C'è tempo fino al 22 marzo per la domanda.", "03-22"],
    ["nl", "Uw aanvraag", "Wij ontvangen de stukken graag uiterlijk 22 maart.", "03-22"],
    ["nl", "Meterstanden", "U kunt de standen doorgeven tot en met 22 maart 2027.", "03-22"],
  ])("in %s, %s: %j", expectDay);
});

describe("slight evidence adds up", () => {
  it.each([
    ["en", "Your cover", "Unless the gate is mended by 22 March, the sheep get out.", "03-22"],
    ["en", "Your cover", "Pay the £20 immediately.", "03-10"],
    ["en", "Your cover", "Please sign the card. It is wanted here in York by 22 March.", "03-22"],
    [
      "en",
      "Your cover",
      "Please sign the card. It is wanted here within 14 days of this letter.",
      "03-17",
    ],
    [
      "en",
      "Your cover",
      "Please sign the card. It is wanted here in York by 2 July. Note 2 July.",
      "07-02",
    ],
    ["en", "Your cover", "First instalment £20.00 on 22/03/2027", "03-22"],
    ["de", "Ihre Police", "2 % Skonto bis 13.03.2027", "03-13"],
    [
      "en",
      "Choir",
      "The hall is all yours and the choir's on Thursday 8 April at 9am.",
      "04-08T09:00",
    ],
    ["en", "Choir", "8 July 2027, 9am", "07-08T09:00"],
    [
      "en",
      "Choir",
      "As the hall is taken, the new date for all classes is 8 April at 9am.",
      "04-08T09:00",
    ],
    ["en", "Your form", "It is wanted by 2 July.", "07-02"],
  ])("in %s, %s: %j", expectDay);
});

describe("an appointment", () => {
  it.each([
    [
      "en",
      "Your appointment",
      "Thursday 8 April 2027\nWest Wing\n40 Mill Road, York YO1 7HH\n10:20am",
      "04-08T10:20",
    ],
    [
      "en",
      "Your appointment",
      "Please come on 8 April to the West Wing, 40 Mill Road, York, at 10.20am.",
      "04-08T10:20",
    ],
    [
      "en",
      "Boiler service",
      "Our engineer will be with you on 8 April. Expect him between 8am and 1pm.",
      "04-08T08:00",
    ],
    ["en", "Your appointment", "Time: 10:20\nDate: 08/04/2027", "04-08T10:20"],
    [
      "en",
      "Your appointment",
      "Dr Lee will see you at 2.30pm in Room 4 on Thursday 8 April.",
      "04-08T14:30",
    ],
    [
      "en",
      "Your appointment",
      "We will see you on 8 April at 9am. If you are away, please reply no later than 1 April.",
      "04-08T09:00",
    ],
    [
      "de",
      "Einladung",
      "Die Versammlung findet am 8. April statt. Beginn ist um 19 Uhr.",
      "04-08T19:00",
    ],
    ["de", "Einladung", "Der Kurs findet vom 6. April bis zum 6. Juli statt.", "04-06"],
    ["de", "Einladung", "Der Kurs findet 22.03.–02.04. statt.", "03-22"],
    [
      "de",
      "Zählerwechsel",
      "Wir tauschen den Zähler am 08.04.2027 in der Zeit von 8 bis 12 Uhr.",
      "04-08T08:00",
    ],
    [
      "fr",
      "Convocation",
      "L'audience est fixée au jeudi 8 avril 2027, salle B, à 9 h 15.",
      "04-08T09:15",
    ],
    ["es", "Cita", "Le esperamos el día 8 de abril, jueves, a las 9:15 horas.", "04-08T09:15"],
    [
      "it",
      "Convocazione",
      "L'assemblea è indetta per il giorno 8 aprile 2027 alle ore 18.30.",
      "04-08T18:30",
    ],
    ["nl", "Uw afspraak", "U wordt op donderdag 8 april om 9.15 uur verwacht.", "04-08T09:15"],
  ])("has its time in %s, %s: %j", expectDay);

  it.each([
    [
      "en",
      "Appointment",
      "Your appointment on 18 March has been cancelled. Your new appointment is on 8 April.",
      "04-08",
    ],
    [
      "en",
      "Appointment",
      "We have moved your visit from 18 March at 9am to 8 April at 10am.",
      "04-08T10:00",
    ],
    [
      "en",
      "Appointment",
      "Please come on 8 April at 10am instead of 18 March at 9am.",
      "04-08T10:00",
    ],
    [
      "en",
      "Appointment",
      "Previous date: 18 March 2027, 09:00\nNew date: 8 April 2027, 10:00",
      "04-08T10:00",
    ],
    ["en", "Appointment", "Your appointment on 18 March at 9am has been cancelled.", null],
    [
      "de",
      "Ihr Termin",
      "Den Termin am 18.03. um 9 Uhr müssen wir verschieben. Wir erwarten Sie am 08.04. um 10 Uhr.",
      "04-08T10:00",
    ],
    [
      "de",
      "Ihr Termin",
      "Sie sind am 18.03. um 9 Uhr eingeplant. Dieser Termin entfällt. Kommen Sie am 08.04. um 10 Uhr.",
      "04-08T10:00",
    ],
    [
      "fr",
      "Rendez-vous",
      "Votre rendez-vous du 18 mars à 9 h est reporté au 8 avril à 10 h.",
      "04-08T10:00",
    ],
    [
      "es",
      "Cita",
      "Su cita del 18 de marzo a las 9:00 queda anulada. Le citamos el 8 de abril a las 10:00.",
      "04-08T10:00",
    ],
    [
      "it",
      "Visita",
      "La visita del 18 marzo alle 9:00 è stata spostata all'8 aprile alle 10:00.",
      "04-08T10:00",
    ],
    [
      "nl",
      "Afspraak",
      "Uw afspraak van 18 maart om 9.00 uur gaat niet door. U bent welkom op 8 april om 10.00 uur.",
      "04-08T10:00",
    ],
  ])("is never the one that was called off in %s, %s: %j", expectDay);
});

describe("no date is proposed", () => {
  it.each([
    ["en", "Your cover", "Date of birth: 14/03/1980"],
    ["en", "Your cover", "Your cover runs from 2 April 2027 to 1 April 2028."],
    ["en", "Your cover", "Lines are open Monday to Friday, 9am to 5pm. Call us today."],
    ["en", "Your cover", "You told us on 20 February."],
    [
      "en",
      "Our prices",
      "From 1 April you will pay £3 more. If you are unhappy you can leave before 31 March.",
    ],
    ["en", "Your application", "We have all that we need. You will get a decision by 9 April."],
    ["en", "Spring sale", "Order by 31 March and save 20%. Reply within 10 days for a gift card."],
    ["en", "Invoice", "Due date: 02/04/2027\nTotal £80.00\nPaid in full, thank you."],
    ["en", "Invoice", "Due date: 02/04/2027\nTotal £80.00\nBalance due £0.00"],
    ["en", "Your bill", "Due date: 02/04/2027\nPayment method: Direct Debit"],
    ["en", "Your bill", "Your Direct Debit of £80.00 goes out on 2 April, when it is due."],
    ["de", "Rechnung", "Fällig am 02.04.2027\n\nDen Betrag buchen wir wie gewohnt ab."],
    ["de", "Rechnung", "Fällig am 02.04.2027\n\nDie Zahlung erfolgt per SEPA-Lastschrift."],
    ["de", "Jahresabrechnung", "Ihr Guthaben von 40,00 € überweisen wir bis zum 24.03.2027."],
    ["de", "Ihre Police", "Servicezeiten\nFr818Uhr"],
    ["fr", "Facture", "Échéance : 02/04/2027\n\nCe montant sera prélevé sur votre compte."],
    ["es", "Factura", "Vencimiento: 02/04/2027\nForma de pago: recibo domiciliado"],
    ["it", "Fattura", "Scadenza: 02/04/2027\nPagamento: addebito diretto SDD"],
    ["nl", "Factuur", "Vervaldatum: 02-04-2027\n\nHet bedrag wordt automatisch geïncasseerd."],
  ])("in %s, %s: %j", (language, heading, body) => expectDay(language, heading, body, null));

  it.each([
    "Payments posted by 12 March are shown.",
    "Your next bill is due on 2 April.",
    "Payment for the period until 2 April: £20",
    "The payment card is valid until 15 March.",
    "Delivery will be completed by 15 March.",
    "The payment desk is closed until 15 March.",
    "Payment disputes are heard until 15 March.",
    "For complaints about this, contact us by 15 March.",
    "Is something wrong? Then get in touch with the team by 15 March.",
    "We will send a summary to your doctor, Dr Lee, by 15 March.",
    "Tell us within 14 days about new drivers.",
    "You can book a free check until 15 March.",
    "Apply by 15 March if your roof is flat.",
    "No action is needed. The work is completed by 15 March.",
    "Saturday 9am",
    "Sign again by 1 May 2032.",
  ])("for %j", (body) => expectDay("en", "Your cover", body, null));

  it.each([
    ["Invoice", "From 1 April you and your family must pay £3 more."],
    ["Invoice", "Your pay day falls on 1 April this time, as it did before."],
    ["Invoice", "Otherwise a further £20 must be paid to us on 15 March."],
    ["Invoice", "Your payment buys 30 days."],
    ["Invoice", "Payment £20.00 on 05/02/2027"],
    ["Your form", "Please reply within 14 days of moving."],
    ["Your visit", "No action is needed. Another visit is likely on 1 July."],
    ["Receipt", "Due date: 02/04/2027\nTotal £80.00"],
    ["Your bill", "We draw the £80 that is due on 2 April from your account ending 4471."],
    ["Your bill", "Due date: 02/04/2027\n\nAs you have a Direct Debit, just sit back."],
    ["Your bill", "Due date: 02/04/2027\n\nAutoPay runs for $84.10 on that day."],
    ["Spring sale", "Book by 31 March."],
  ])("under %s for %j", (heading, body) => expectDay("en", heading, body, null));

  it.each([
    [
      "en",
      "Invoice",
      "Due date: 02/04/2027\n\nPlease pay, quoting Q-17 as the reference. The monthly fees will be collected.",
    ],
    ["en", "Overdue bill", "Payment method: Direct Debit\nDue date: 02/04/2027"],
    ["en", "Invoice", "Due date: 02/04/2027\n\nThe surplus is shown below."],
    [
      "en",
      "Invoice",
      "Due date: 02/04/2027\nPaid by: Direct Debit\n\nYour Direct Debit is not active.",
    ],
    [
      "de",
      "Rechnung",
      "Bitte überweisen Sie bis 02.04.2027. Der am 15.03.2027 fällige Abschlag wird von Ihrem Konto abgebucht.",
    ],
    ["en", "Invoice", "Due date: 02/04/2027\n\nIf you pay by Direct Debit, you need do nothing."],
    ["en", "Invoice", "Due date: 02/04/2027\n\nAlready paid? Then no action is needed."],
    ["en", "Invoice", "Due date: 02/04/2027\n\nYour last bill has been paid."],
    ["de", "Rechnung", "Bitte überweisen Sie bis 02.04.2027. Die Abschläge buchen wir weiter ab."],
    ["nl", "Factuur", "Vervaldatum: 02-04-2027\n\nDit bedrag wordt niet automatisch afgeschreven."],
  ])("unless the bill is open after all, in %s, %s: %j", (language, heading, body) =>
    expectDay(language, heading, body, "04-02"),
  );
});

describe("a few lines of a document", () => {
  it.each([
    ["Due date: 02/04/2027\nQueries must be raised within 7 days", "en-GB", "04-02"],
    [
      "Your appointment on 18 March has been cancelled. Your new appointment is on 8 April",
      "en-GB",
      "04-08",
    ],
    ["Invoice date Due date\n09/03/2027 08/04/2027", "en-GB", "04-08"],
    ["Invoice date, Due date\n10/03/2027, 09/04/2027", "en-GB", "04-09"],
    ["Invoice date: 03/01/2027\nNet 30", "en-US", "03-31"],
    ["Nr./Datum 55201987/04.03.2027\nZahlbar innerhalb von 14 Tagen", "de-DE", "03-18"],
  ])("are read like a whole one: %j", (text, locale, day) =>
    expect(dayOf(read(text, locale))).toBe(day),
  );
});

describe("labels and values", () => {
  const invoice = (fields) => `
#Alder & Finch Ltd                      #Invoice
4 Weir Road, York YO1 7HH

${fields}

Gutters cleared                         80.00
Total                                   £80.00`;

  it.each([
    [
      "beside",
      "Invoice date        09/03/2027\nDue date            08/04/2027\nDelivery            12/03/2027",
    ],
    ["below", "Invoice date    Delivery      Due date\n09/03/2027      12/03/2027    08/04/2027"],
    [
      "below, run together",
      "Invoice date Delivery date Due date\n09/03/2027  12/03/27  08/04/2027",
    ],
    [
      "stacked",
      "Delivery by van                  ~Due date\n                                 08/04/2027",
    ],
  ])("are paired %s, however the page is tilted", (_place, fields) => {
    for (const tilt of [-6, 0, 4])
      expect(dayOf(read(drawnPage(invoice(fields), tilt)))).toBe("04-08");
  });

  it("follow the document's order of day and month where its dates show it", () => {
    expect(dayOf(read(drawnPage(invoice("Date: 02/26/2027\nDue date: 04/08/2027"))))).toBe("04-08");
  });
});

describe("the document's own date", () => {
  it.each([
    ["1 January 2027", "", "2027-01-01"],
    ["", "York, 1 March 2027", "2027-03-01"],
    ["", "This notice was printed on 1 March 2027 by our office in York.", "2027-03-01"],
    ["Date: 01/03/2027\nSeen 05/03/2027", "", "2027-03-01"],
    ["Invoice of 01/03/2027\nSeen 05/03/2027", "", "2027-03-01"],
    ["1 March 2027\nOrder date 05/03/2027", "", "2027-03-01"],
    ["Lease dated 12 June 1998\n1 January 2027", "", "2027-01-01"],
    ["Invoice date 04/01/2027\n1 March 2027", "", "2027-03-01"],
    ["", "Date        Item\n02/03/2027  Nails\n05/03/2027  Paint", null],
  ])("with %j in the head and %j below", (head, body, date) => {
    const text = `Tern Ltd\nYork YO1 7HH\n\n${head}\n\nDear Ms Quill,\n\n${body}\n\nYours sincerely`;
    expect(read(text).document?.ownDate).toBe(date);
  });
});

describe("the other dates", () => {
  const chipsOf = (...letter) => {
    const { due, otherDues } = readLetter(...letter);
    return [due ?? [], otherDues].flat().map((each) => `${dayOf({ due: each })} ${each.role}`);
  };

  it("say what they are", () => {
    const body =
      "Please return the form by 25 March. Please pay £212 by 1 April. The trip takes place on 7 May at 8am.";
    expect(chipsOf("en", "Choir tour", body)).toEqual([
      "03-25 send",
      "04-01 pay",
      "05-07T08:00 event",
    ]);
    expect(chipsOf("de", "Rechnung", "14 Tage 2 % Skonto, 30 Tage netto")).toEqual([
      "03-17 discount",
      "04-02 pay",
    ]);
    const bill =
      "We will collect £80.00 on 2 April.\n\nNext meter reading: 6 June\n\nYour tariff ends on 31 July 2027.";
    expect(chipsOf("en", "Your bill", bill)).toEqual([
      "04-02 debit",
      "06-06 reading",
      "07-31 ends",
    ]);
  });

  it("keep the due date of a bill that seems settled, in case it is not", () => {
    expect(chipsOf("en", "Your bill", "Due date: 02/04/2027\nPaid by: Direct Debit")).toEqual([
      "04-02 due",
    ]);
  });

  it("leave out what nobody would set a task for", () => {
    const body = `Please pay by 1 April. This covers 1 October to 31 December 2026. Our office is closed on 15 March.
We answer within 10 days. Work on our car park starts on 3 May. Our offer ends on 30 April.`;
    expect(chipsOf("en", "Your bill", body)).toEqual(["04-01 pay"]);
  });
});

describe("what is not the reader's to do", () => {
  it.each([
    [
      "en",
      "Claim form",
      "Your employer must reply by 15 March.\n\nPlease return it by 26 March.",
      "03-26",
    ],
    [
      "en",
      "Claim form",
      "Your employer will send a form which you must return by 26 March.",
      "03-26",
    ],
    [
      "en",
      "Your policy renews automatically",
      "Renewal date: 26 March 2027\n\nYou do not need to do anything.",
      null,
    ],
    [
      "en",
      "Your change of name",
      "Fees paid   £40.00\n\nThe registrar will see you at 2pm on Friday 26 March.",
      "03-26T14:00",
    ],
  ])("does not set the day in %s %j: %j", expectDay);
});

describe("a time limit that holds only for some", () => {
  it.each([
    ["en", "Renewal", "Return the form by 2 April.\n\nYou must report changes within 10 days."],
    [
      "de",
      "Antrag",
      "Senden Sie den Antrag bis zum 02.04.2027 zurück.\n\nÄnderungen müssen Sie uns innerhalb von 14 Tagen mitteilen.",
    ],
    [
      "de",
      "Verwarnung",
      "Die Sache ist abgeschlossen, wenn das Geld bis zum 02.04.2027 eingeht.\n\nWer damit nicht einverstanden ist, kann sich binnen zwei Wochen äußern.",
    ],
    [
      "nl",
      "Aanvraag",
      "Stuur het formulier voor 2 april terug.\n\nWijzigingen moet u binnen 14 dagen doorgeven.",
    ],
  ])("is not proposed, in %s, under %j: %j", (language, heading, body) => {
    expect(dayOf(readLetter(language, heading, body))).toBe("04-02");
  });
});

it("proposes no renewal date for what renews itself", () => {
  const body = "You don't need to do anything.\n\nRenewal date   2 April 2027\nPremium   £300.00";
  expect(dayOf(readLetter("en", "Your renewal", `It renews automatically. ${body}`))).toBeNull();
  expect(
    dayOf(
      readLetter(
        "en",
        "Your home cover renews automatically",
        `We will renew your policy for another year on the same terms as before.\n\n${body}`,
      ),
    ),
  ).toBeNull();
});
