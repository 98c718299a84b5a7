import { z } from "zod";

const LOCALE = "must be a tag such as en-GB";
const PAGES = "must be a list of paths";
const NOW = "must be a local time such as 2027-01-07T09:30";

const caseSchema = z
  .object(
    {
      id: z.union([z.string(), z.number()], "must be a text or a number"),
      locale: z
        .string(LOCALE)
        .trim()
        .regex(/^[a-z]{2,3}([-_][a-z]{4})?([-_]([a-z]{2}|\d{3}))?$/i, LOCALE)
        .transform((tag) => new Intl.Locale(tag.replaceAll("_", "-")).baseName),
      now: z
        .string(NOW)
        .trim()
        .overwrite((now) => now.replace(" ", "T"))
        .pipe(z.iso.datetime({ local: true, error: NOW }).refine((now) => !now.endsWith("Z"), NOW))
        .transform((now) => ({ date: now.slice(0, 10), time: now.slice(11, 16) })),
      text: z.string("must be a text").nullish(),
      typed: z.string("must be a text").nullish(),
      zone: z.string("must be a time zone such as Europe/London").nullish(),
      photo: z.string("must be a path").nullish(),
      pages: z.array(z.string(PAGES), PAGES).min(1, PAGES).nullish(),
      pdf: z.string("must be a path").nullish(),
    },
    "a case must be a JSON object",
  )
  .refine(({ text, typed, photo, pages, pdf }) => {
    const inputs = [text, typed, photo, pages, pdf].filter(Boolean).length;
    return inputs === 1 || (inputs === 0 && text === "");
  }, 'a case needs one of "text", "typed", "photo", "pages" and "pdf"');

export type SuggestionCase = z.infer<typeof caseSchema>;

/** One line of a case file. Other fields, such as the right answers, are ignored. */
export function parseCase(line: string): SuggestionCase {
  const { data, error } = caseSchema.safeParse(parseJson(line));
  if (data) return data;
  const causes = error.issues.map(({ path: [field], message }) =>
    field ? `"${String(field)}" ${message}` : message,
  );
  throw new Error(causes.join("; "));
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch (error) {
    throw new Error(`each line must be one JSON object (${(error as Error).message})`);
  }
}
