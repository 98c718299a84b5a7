import { foldText } from "../search/foldText";
import { hasPostcode } from "../suggestion/document/address";
import type { Block } from "../suggestion/document/document";
import { walk } from "../suggestion/document/neighbours";
import { unicode } from "../text/unicodePattern";
import type { Contact } from "./contact";
import { NOT_TO_VISIT, STREET } from "./contactWords";

// What stands between the parts of an address. In Spain and Italy a comma comes before the house number.
const SEPARATOR = unicode` [^\p{sc=Latin}\d\s&]{1,2} |, (?!\d{1,3}[a-z]?(?:$|,| \W))|: |(?<=\.\p{Lu}\.) `;
const WITH_HOUSE_NUMBER =
  /^\p{sc=Latin}[\p{sc=Latin} .'’/-]{3,40},? \d{1,3} ?[a-z]?(?:[-–/]\d{1,3})?$|^\d{1,5}[a-z]?,? \p{sc=Latin}[\p{sc=Latin}\d .'’-]{3,40}$/iu;

const ROOM = /^(?:room|suite|floor|level|zimmer|raum|haus|bureau|planta|piano) /i;

const isStreet = (part: string) =>
  !ROOM.test(part) &&
  (WITH_HOUSE_NUMBER.test(part) || (STREET.test(foldText(part)) && part.split(" ").length <= 5));

function addressEndingIn(block: Block): Contact | undefined {
  const own = block.text.split(SEPARATOR);
  const last = own.findIndex((text) => hasPostcode(text));
  const town = own[last]?.replace(
    /(?:\. | (?:T[eé]l|Fon|Phone|\(\d)).*|(?<=[A-Z]{2} \d{5}) .*|[.,-]$/u,
    "",
  );
  if (!town || town.split(" ").length > 6) return;

  const above = own.slice(0, last).some(isStreet) ? [] : walk(block, "above", 1, 3);
  const lines = [
    ...above.reverse().flatMap(({ text }) => text.split(SEPARATOR)),
    ...own.slice(0, last),
  ];
  const first = lines.findLastIndex(isStreet);
  const street = lines[first];
  const parts = [...lines.slice(first), town];
  const said = [block.before?.text, lines[first - 1], block.text, ...parts].join(" ");
  if (!street || parts.length > 4 || NOT_TO_VISIT.test(foldText(said))) return;
  return { kind: "address", label: street, text: parts.join(", "), target: parts.join(", ") };
}

/** The town doesn't count, since it can be the reader's too, and be part of the sender's name. */
function isUnder(names: string[], block: Block): boolean {
  const above = walk(block, "above", 2, 5).map(({ text }) => text);
  const leading = foldText([...above, ...block.text.split(SEPARATOR).slice(0, -1)].join(" "));
  return names.length === 0 || names.some((name) => leading.includes(name));
}

/** The address under one of the sender's `names`, if it has a street to go to. */
export function findAddress(blocks: Block[], names: string[]): Contact | undefined {
  const recipient = blocks.filter(({ zone }) => zone === "recipient");
  const readers = foldText(recipient.map(({ text }) => text).join(" "));
  return blocks
    .filter(({ page, zone }) => page === 0 && (zone === "letterhead" || zone === "footer"))
    .filter((block) => block.hasPostcode && isUnder(names, block))
    .flatMap((block) => addressEndingIn(block) ?? [])
    .find(({ label }) => !readers.includes(foldText(label)));
}
