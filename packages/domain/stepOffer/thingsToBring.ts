import type { DocumentFacts } from "../suggestion/readDocument";

// A recogniser reads a printed bullet as one of many small signs.
const BULLET = /^(?:[^\p{L}\d\s(£$€"“'‘¿¡]|[eo] (?=\p{Lu})|\d\d?[.)] )\s*/u;
// Items that are set close together are read as one paragraph.
const NEXT_BULLET = /(?<=[.;]) (?=[«»*+-] )| (?=• |[«+] \p{Lu}[^»]*$)/u;
const LEADS_LIST =
  /\bbring|will need|we need|send us|provide|mit(?:zu)?bring|unterlagen|benötig|munir|muni\b|apport|fournir|pièces|traer|traig|aport|document|portare|\bporti\b|meenemen|\bmee\b|nodig/i;

/** Each finds the things in a request such as "Please bring your card and this letter". */
const REQUESTS: [request: RegExp, and: string][] = [
  [
    /^(?:please |remember to |also )*bring (?:with you |along )?(.+?)(?: with you.*| to (?:your|the) .*)?$/i,
    "and",
  ],
  [
    /^(?:bitte )?bringen sie (?:bitte |dazu |auch |zum termin |zur untersuchung )*(.+?) mit(?:,.*)?$/i,
    "und|sowie",
  ],
  [/^(?:mitzubringen sind|(?:bitte )?mit(?:zu)?bringen:) (.+)/i, "und|sowie"],
  [/(?:^apportez(?: également)?|(?:d['’]|veuillez )apporter|\bmuni(?:e|r|ssez-vous)?) (.+)/i, "et"],
  [/(?:^traiga|debe(?:rá)? traer|no olvide traer) (?:consigo )?(.+)/i, "y"],
  [/(?:^porti|prega di portare|ricordi di portare|^portare) (?:con sé )?(.+)/i, "e|ed"],
  [/^neemt? (?:u )?(.+?) mee(?: naar .*)?$/i, "en"],
];
const STARTS_THING =
  /^(?:an?|the|your|this|any|all|der|die|das|den|eine?n?|ihre?n?|diese[sn]?|alle|\p{Ll}+e (?=\p{Lu})|une?|les?|la|votre|vos|cette?|el|los|las|sus?|est[ae]|il|gli|i|quest[ao]|uw|de|het|een|deze)(?:\b|(?<= ))|^[ld]['’]/u;

function asStep(words: string): string {
  const [firstSentence = ""] = words.split(/(?<=\p{Ll}{4}|[€)])\. (?=\p{Lu})/u);
  const thing = firstSentence.replace(/^(?:de (?=vo|l|ce)|d['’])|[\s;,.]+$/g, "");
  return thing.charAt(0).toUpperCase() + thing.slice(1);
}

/** The list ends where the sentence goes on with something else: ", and leave jewellery at home". */
function splitThings(list: string, and: string): string[] {
  const [first = "", ...rest] = list
    .replace(/ \([^)]*[,;][^)]*\)/g, "")
    .split(new RegExp(`(,? (?:${and}) |, )`));
  const things = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [joint = "", words = ""] = rest.slice(at, at + 2);
    const isShortName =
      words.split(" ").length <= 2 && !/^(?:if|falls|wenn|si|se|indien) /.test(words);
    if (STARTS_THING.test(words) || isShortName) things.push(words);
    else if (joint.startsWith(",")) break;
    else things.push(`${things.pop()}${joint}${words}`);
  }
  return things;
}

function listedThings(texts: string[]): string[] {
  for (const [index, lead] of texts.entries()) {
    const isLead = lead.endsWith(":") || lead.split(" ").length <= 6;
    if (!isLead || !LEADS_LIST.test(lead.slice(-90))) continue;
    const following = texts.slice(index + 1);
    const end = following.findIndex((text) => !BULLET.test(text));
    const items = following.slice(0, end < 0 ? undefined : end);
    if (items.length > 1) return items.map((item) => item.replace(BULLET, ""));
  }
  return [];
}

const requestedThings = (texts: string[]): string[] =>
  texts
    .flatMap((text) => text.split(/[.!?](?: |$)/))
    .flatMap((sentence) =>
      REQUESTS.flatMap(([request, and]) => {
        const list = request.exec(sentence)?.[1];
        return list && !list.endsWith(":") ? splitThings(list, and) : [];
      }),
    );

/** What a letter asks its reader to bring or send: a list under such words, or else a sentence. */
export function thingsToBring({ kind, blocks }: DocumentFacts): string[] {
  if (kind === "nothing") return [];
  const texts = blocks
    .filter(({ zone }) => zone !== "footer" && zone !== "recipient")
    .flatMap(({ text }) => text.replace(/-\n(?=\p{Ll})|\n/gu, "").split(NEXT_BULLET));
  const listed = listedThings(texts);
  return (listed.length > 0 ? listed : requestedThings(texts)).map(asStep);
}
