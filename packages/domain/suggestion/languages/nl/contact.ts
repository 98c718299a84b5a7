import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: "bel$, bellen, vragen",
  otherNumber: "kvk, btw, kenmerk",
  otherPurpose: "*storing, gaslucht, spoed, geschillen",
  notToVisit: "postbus, antwoordnummer, statutair, lever",
};
