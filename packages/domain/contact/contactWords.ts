// In the six languages that are read, as `foldText` leaves them: no capitals and no accents.
// A word matches at its start, or with "$" only whole, or with "*" anywhere in a longer word.
const anyOf = (words: string) =>
  new RegExp(
    words
      .split(/,\s+/)
      .map((word) => (word.startsWith("*") ? word.slice(1) : `\\b${word}`).replace("$", "\\b"))
      .join("|"),
  );

export const CALLING =
  anyOf(`tel$, tel\\d, tlf, tfno, t:, *telefo, telepho, phone, mobil, handy, cell,
  call, ring$, dial$, contact, talk to, in touch, helpline, *hotline, enquir, inquir, question,
  billing, booking, reception, customer serv, customer care, *kontakt, durchwahl, *ruf, *fragen,
  *service, erreich, appel, joindre, accueil, secretar, sekretar, segreter, llam, atencion, chiam,
  numero verde, bel$, bellen, vragen`);

export const OTHER_NUMBER =
  anyOf(`*fax, *iban, account, acct, sort code, routing, ref$, refer, policy,
  order, invoice, meter, vat$, tax, company, charity, nhs, member, patient, case, claim, parcel, id$,
  *nummer$, *nr$, number, no$, n$, *konto, blz, *zeichen, ust$, hrb, siret, siren, rcs, tva, compte,
  numero, client$, dni, nif, cif, cuenta, codi, iva$, conto, kvk, btw, kenmerk, textphone, tty, relay`);

/** Lines for emergencies, and bodies that a sender must name but that are not the sender. */
export const OTHER_PURPOSE =
  anyOf(`emergenc, smell, 0800 111 999, leak, power cut, outage, burst, flood,
  out of hours, after hours, lost or stolen, fraud, ombuds, citizens advice, debt advice, stepchange,
  debtline, regulator, commissioner, privacy, data protection, *notdienst, notruf, notfall, *storung,
  gasgeruch, sperr, *schlichtung, netzagentur, aufsicht, datenschutz, verbraucher, urgen, depannage,
  fuite, odeur, mediat, cnil, donnees personnelles, averia, fuga, proteccion de datos, guast, fughe,
  pronto intervento, emergenz, garante, arera, *storing, gaslucht, spoed, geschillen, dpo$,
  stop@, unsubscribe, noreply, no-reply`);

export const NOT_TO_VISIT =
  anyOf(`regist, apt$, flat$, po box, p.o. box, freepost, supply, deliver, property, site$,
  service address, premises, postfach, sitz, hrb, hra$, amtsgericht, liefer, verbrauchs, objekt,
  liegenschaft, siege, rcs, cedex, tsa$, bp$, livraison, apartado, domicilio social, suministro,
  sede legale, casella, fornitura, postbus, antwoordnummer, statutair, lever`);

export const STREET = anyOf(`street, road, lane, avenue, drive, way$, square, parade, crescent,
  terrace, boulevard, rue$, place$, chemin, allee, quai$, route$, calle, avenida, avda, plaza, paseo,
  camino, via$, viale, piazza, corso`);
