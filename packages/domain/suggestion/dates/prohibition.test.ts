import { describe, expect, it } from "vitest";

import { dayOf, read, readLetter } from "../../../../test/suggestion/letters";

const asNoteAndLetter = (language, text) => [
  dayOf(read(text, language === "en" ? "en-GB" : language)),
  dayOf(readLetter(language, "", text)),
];

describe("the end of a prohibition is no deadline", () => {
  it.each([
    ["en", "Please do not call before 25 March."],
    ["en", "Please do not call before 25 March unless it is urgent."],
    ["en", "Don't send the form until 25 March."],
    ["en", "We ask you not to return the form before 25 March."],
    ["en", "If you have questions, please don't call us before 25 March."],
    ["de", "Bitte rufen Sie nicht vor dem 25. März an."],
    ["de", "Bitte senden Sie das Formular bis zum 25. März nicht zurück."],
    ["de", "Wir bitten Sie, nicht vor dem 25. März zu überweisen."],
    ["fr", "Merci de ne pas nous appeler avant le 25 mars."],
    ["fr", "N'envoyez pas le formulaire avant le 25 mars."],
    ["es", "Por favor, no llame antes del 25 de marzo."],
    ["es", "Le rogamos que no envíe el formulario hasta el 25 de marzo."],
    ["it", "La preghiamo di non inviare il modulo prima del 25 marzo."],
    ["it", "Non chiamare fino al 25 marzo."],
    ["nl", "Bel ons alstublieft niet voor 25 maart."],
    ["nl", "Gelieve het formulier tot 25 maart niet terug te sturen."],
  ])("in %s: %s", (language, text) =>
    expect(asNoteAndLetter(language, text)).toEqual([null, null]),
  );

  it("but is offered for a note", () =>
    expect(read("Do not open before 25 March").otherDues[0]?.due.date).toBe("2027-03-25"));
});

describe('a "not" that forbids nothing before the date leaves it due', () => {
  it.each([
    ["en", "Please don't forget to return the form before 25 March."],
    ["en", "If you do not reply before 25 March, we will close your file."],
    ["en", "Please do not send cash, and pay before 25 March."],
    ["en", "Please return any books that you do not use before 25 March."],
    ["en", "Please pay before 25 March and do not send cash."],
    ["de", "Bitte nicht vergessen, das Formular bis zum 25. März zurückzusenden."],
    ["de", "Bitte überweisen Sie den noch nicht gezahlten Betrag bis zum 25. März."],
    ["de", "Bitte zahlen Sie bis zum 25. März, nicht später."],
    ["fr", "N'oubliez pas de renvoyer le formulaire avant le 25 mars."],
    ["fr", "Afin de ne pas perdre vos droits, merci de renvoyer le formulaire avant le 25 mars."],
    ["fr", "Afin de ne pas perdre vos droits renvoyez le formulaire avant le 25 mars."],
    ["es", "No olvide enviar el formulario antes del 25 de marzo."],
    ["it", "La preghiamo di inviare il modulo entro e non oltre il 25 marzo."],
    ["it", "Non dimentichi di inviare il modulo prima del 25 marzo."],
    ["nl", "Vergeet niet voor 25 maart het formulier terug te sturen."],
    ["nl", "Betaalt u niet voor 25 maart, dan sturen wij een aanmaning."],
  ])("in %s: %s", (language, text) =>
    expect(asNoteAndLetter(language, text)).toEqual(["03-25", "03-25"]),
  );
});
