import type { PublicItem } from "@packages/domain/share/shareProtocol";

import { element, setText } from "./dom";
import type { ShownItem } from "./liveList";

const boxOf = (row: ParentNode) => element<HTMLButtonElement>("button", row);
const shownRows = () => [...document.querySelectorAll("li")];

function fill(section: HTMLElement, rows: HTMLElement[]): void {
  const { children } = section;
  if (rows.length !== children.length || rows.some((row, index) => row !== children[index]))
    section.replaceChildren(...rows);
}

/** If the focused row leaves its section, the focus goes to the row that takes its place. */
function keepingFocus(move: () => void): void {
  const row = document.activeElement?.closest("li");
  const section = row?.parentElement;
  const index = row && section ? [...section.children].indexOf(row) : 0;
  move();
  if (!row || !section) return;
  const next =
    row.parentElement === section
      ? row
      : (section.children[index] ?? section.lastElementChild ?? shownRows()[0]);
  if (next) boxOf(next).focus({ preventScroll: true });
}

/** Takes over the rows that the server wrote. */
export function createRows(notSentText: string) {
  const [openSection, doneSection] = [element("#open"), element("#done")];
  const template = element("li", element<HTMLTemplateElement>("#row").content);
  const rowsById = () => new Map(shownRows().map((row) => [boxOf(row).value, row]));

  return {
    read: (): PublicItem[] =>
      [...rowsById()].map(([id, row]) => ({
        id,
        title: element("span", row).textContent ?? "",
        done: row.parentElement === doneSection,
      })),

    /** Shows what is ticked, and what is not sent yet. No row moves. */
    mark(items: ShownItem[]): void {
      const rows = rowsById();
      for (const { id, done, isUnsent } of items) {
        const row = rows.get(id);
        if (!row) continue;
        const box = boxOf(row);
        box.disabled = false;
        box.setAttribute("aria-checked", String(done));
        setText(element("small", row), isUnsent ? notSentText : "");
      }
    },

    /** Adds, removes, renames and orders rows. Only with `moveDone` does a ticked one go to Done. */
    arrange(items: ShownItem[], moveDone: boolean): void {
      const rows = rowsById();
      const open: HTMLElement[] = [];
      const done: HTMLElement[] = [];
      for (const item of items) {
        const row = rows.get(item.id) ?? document.importNode(template, true);
        boxOf(row).value = item.id;
        setText(element("span", row), item.title);
        const staysPut = row.parentElement === openSection && (!moveDone || item.isUnsent);
        (item.done && !staysPut ? done : open).push(row);
      }
      keepingFocus(() => {
        fill(doneSection, done);
        fill(openSection, open);
      });
      element("h2").hidden = done.length === 0;
      element("#empty").hidden = items.length > 0;
      element("#all-done").hidden = items.length === 0 || items.some((item) => !item.done);
    },
  };
}
