import type { Language } from "../suggestion/languages/language";
import { LANGUAGES } from "../suggestion/languages/languages";
import { unicodeGlobal } from "../text/unicodePattern";

const REQUESTS = LANGUAGES.flatMap(({ bring }) =>
  bring.requests.map((request) => ({ request, bring })),
);

/** The list ends where the sentence goes on with something else: ", and leave jewellery at home". */
function splitThings(list: string, { and, startOfThing }: Language["bring"]): string[] {
  const [first = "", ...rest] = list
    .replace(/ \([^)]*[,;][^)]*\)/g, "")
    .split(new RegExp(`(,? (?:${and}) |, )`));
  const things = [first];
  for (let at = 0; at < rest.length; at += 2) {
    const [joint = "", words = ""] = rest.slice(at, at + 2);
    const isShortName =
      words.split(" ").length <= 2 && !/^(?:if|falls|wenn|si|se|indien) /.test(words);
    if (startOfThing.test(words) || isShortName) things.push(words);
    else if (joint.startsWith(",")) break;
    else things.push(`${things.pop()}${joint}${words}`);
  }
  return things;
}

/** The things that sentences in these paragraphs ask the reader to bring. */
export const requestedThings = (texts: string[]): string[] =>
  texts
    .flatMap((text) => text.replace(unicodeGlobal`-\n(?=\p{Ll})|\n`, "").split(/[.!?](?: |$)/))
    .flatMap((sentence) =>
      REQUESTS.flatMap(({ request, bring }) => {
        const list = request.exec(sentence)?.[1];
        return list && !list.endsWith(":") ? splitThings(list, bring) : [];
      }),
    );
