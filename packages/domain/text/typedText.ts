import { z } from "zod";

/** Counts as people and PostgreSQL do: an emoji outside the basic plane is one character. */
export const characterCount = (text: string): number => [...text].length;

/** The first `max` characters, counted in the same way. */
export const truncate = (text: string, max: number): string =>
  text.length > max ? [...text].slice(0, max).join("").trimEnd() : text;

/** Line breaks, control characters and runs of spaces become one space. */
export const asLine = (text: string): string => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();

export const lineSchema = (max: number, messages: { empty: string; tooLong: string }) =>
  z
    .string()
    .overwrite(asLine)
    .refine((text) => text !== "", messages.empty)
    .refine((text) => characterCount(text) <= max, messages.tooLong);

/** Free text. SQLite's drivers cut a string at a NUL, so those are dropped. */
export const asParagraphs = (text: string): string =>
  text.replaceAll("\0", "").replace(/\r\n?/g, "\n");

export const paragraphsSchema = (max: number, tooLong: string) =>
  z.string().max(max, tooLong).overwrite(asParagraphs);
