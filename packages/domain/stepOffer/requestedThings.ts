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

/** The things that sentences in these paragraphs ask the reader to bring. */
export const requestedThings = (texts: string[]): string[] =>
  texts
    .flatMap((text) => text.replace(/-\n(?=\p{Ll})|\n/gu, "").split(/[.!?](?: |$)/))
    .flatMap((sentence) =>
      REQUESTS.flatMap(([request, and]) => {
        const list = request.exec(sentence)?.[1];
        return list && !list.endsWith(":") ? splitThings(list, and) : [];
      }),
    );
