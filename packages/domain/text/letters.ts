import { unicode } from "./unicodePattern";

export const hasLetterOrDigit = (text: string): boolean => unicode`[\p{L}\p{N}]`.test(text);

export const startsInLowerCase = (text: string): boolean => unicode`^\p{Ll}`.test(text);

export const isAllCapitals = (text: string): boolean => text === text.toUpperCase();

export const withCapital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
