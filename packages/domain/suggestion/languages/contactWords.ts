/**
 * The words around a phone number or an address, separated by commas, without capitals or accents.
 * A word matches at its start, or with "$" only whole, or with "*" anywhere in a longer word.
 * All languages are searched at once, so a word that several share is listed in one.
 */
export type ContactWords = {
  calling: string;
  otherNumber: string;
  /** Lines for emergencies, and bodies that a sender must name but that are not the sender. */
  otherPurpose: string;
  notToVisit: string;
  street?: string;
};
