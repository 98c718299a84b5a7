import type { ReadingContext } from "../suggestion/dates/readingContext";
import { readTypedTask } from "../suggestion/readTypedTask";
import type { TemplateItemDraft } from "./templateSchema";

/**
 * A typed line as a template's item. A template is used on any day, so a repeat that names a date,
 * as its start or its end, stays in the title.
 */
export function readTypedItem(
  line: string,
  context: ReadingContext,
): Pick<TemplateItemDraft, "title" | "time" | "repeatRule"> {
  const { title, repeat } = readTypedTask(line, context);
  return repeat && !repeat.isDated
    ? { title, time: repeat.due.time, repeatRule: repeat.repeatRule }
    : { title: line };
}
