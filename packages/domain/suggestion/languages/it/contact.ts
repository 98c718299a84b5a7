import type { ContactWords } from "../contactWords";

export const contact: ContactWords = {
  calling: "segreter, chiam, numero verde",
  otherNumber: "conto",
  otherPurpose: "guast, fughe, pronto intervento, emergenz, garante, arera",
  notToVisit: "sede legale, casella, fornitura",
  street: "via$, viale, piazza, corso",
};
