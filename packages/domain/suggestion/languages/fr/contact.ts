import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: "appel, joindre, accueil, secretar",
  otherNumber: "n$, numero, siret, siren, rcs, tva, compte, client$",
  otherPurpose: "urgen, depannage, fuite, odeur, mediat, cnil, donnees personnelles",
  notToVisit: "siege, rcs, cedex, tsa$, bp$, livraison",
  street: "boulevard, rue$, place$, chemin, allee, quai$, route$",
};
