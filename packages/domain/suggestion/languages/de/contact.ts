import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: "*telefo, handy, *kontakt, durchwahl, *ruf, *fragen, *service, erreich, sekretar",
  otherNumber: "*nummer$, *nr$, *konto, blz, *zeichen, ust$, hrb",
  otherPurpose: `*notdienst, notruf, notfall, *storung, gasgeruch, sperr, *schlichtung, netzagentur,
    aufsicht, datenschutz, verbraucher`,
  notToVisit: "postfach, sitz, hrb, hra$, amtsgericht, liefer, verbrauchs, objekt, liegenschaft",
};
