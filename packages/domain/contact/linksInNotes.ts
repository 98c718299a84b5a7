import { SEARCHED_CHARACTERS } from "../suggestion/text/tidyText";
import type { Contact } from "./contact";
import { findLinks } from "./findLinks";

const LINKS_MAX = 12;
// Lines, and a very long one in parts, so that the search can stop early.
const PASSAGE = /.{1,2000}\S{0,2000}/g;

/** The first numbers, web and mail addresses in a task's notes. */
export function linksInNotes(notes: string, locale: string): Contact[] {
  const links: Contact[] = [];
  for (const passage of notes.slice(0, SEARCHED_CHARACTERS).match(PASSAGE) ?? [])
    if (links.push(...findLinks(passage, locale)) >= LINKS_MAX) break;
  return links.slice(0, LINKS_MAX);
}
