import { findPhoneNumbersInText, isSupportedCountry } from "libphonenumber-js/min/es6";
import { find } from "linkifyjs";

import { unicode } from "../text/unicodePattern";
import type { Contact } from "./contact";

export type Link = Contact & { start: number; end: number };

// The libraries are slow to load and to run, so only a text that may hold something goes to them.
const MAY_HOLD_NUMBER = /\d(?:[ ()./-]{0,3}\d){6}/;
const MAY_HOLD_ADDRESS = unicode`[\p{L}\d]\.\p{L}{2}|://`;
// A date or a range of dates, unless it is five pairs of digits, as French numbers are.
const DATE =
  /^(?!(?:\d\d\W){4}\d\d$)\(?(?:\d\d?[./-]){1,2}(?:(?:19|20)\d\d\b|-)|^\d{4}-\d\d-\d\d$|;/;

const digitsOf = (text: string) => text.replace(/\D/g, "");

/** The numbers that could be dialled in `country`. From abroad, each needs that country's code. */
function numbersIn(text: string, country: string, isAbroad: boolean): Link[] {
  const found = findPhoneNumbersInText(text, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    // Also numbers of the right length in a range that the library doesn't know yet.
    extended: true,
  });
  return found.flatMap(({ number, startsAt: start, endsAt: end }) => {
    const written = text.slice(start, end).replace(/^\((?!.*\))/, "");
    const digits = digitsOf(written);
    const isInternational =
      /^\(?(?:\+|00)/.test(written) && digits.includes(number.countryCallingCode);
    // A customer number can be a phone number without its leading zero, or in a range without a format.
    const national = number.formatNational();
    const isWhole =
      /^0[1-9]/.test(digits) ||
      (number.isValid() && /\D/.test(national) && digits.endsWith(digitsOf(national)));
    const isPartOfLonger =
      /\d{3}[ /-]$|[A-Z]{2}\d\d ?[A-Z]{4} ?$/.test(text.slice(Math.max(0, start - 12), start)) ||
      /^[ /-]\d{3}/.test(text.slice(end));
    if (!(isInternational || isWhole) || isPartOfLonger || digits.length < 7 || DATE.test(written))
      return [];
    // A national number is dialled as it is written, since a letter may come from another country.
    const target =
      isInternational || isAbroad
        ? number.number
        : digits.slice(0, -(number.ext?.length ?? 0) || undefined);
    return { kind: "phone", label: written, text: written, target, start, end } as const;
  });
}

function findNumbers(text: string, locale: string, origins: string[]): Link[] {
  const home = locale.slice(-2);
  const origin = origins.find((country) => isSupportedCountry(country)) ?? home;
  return [
    ...numbersIn(text, home, false),
    ...(origin === home ? [] : numbersIn(text, origin, true)),
  ];
}

const findAddresses = (text: string): Link[] =>
  find(text, { defaultProtocol: "https" }).flatMap(({ type, value, href, start, end }): Link[] => {
    if (!value.includes(".")) return [];
    if (type === "email" || href.startsWith("mailto:")) {
      const address = value.replace(/^mailto:|\?.*/g, "");
      return [{ kind: "mail", label: address, text: address, target: address, start, end }];
    }
    // "Co.KG" and "done.It" lack a space, and are no addresses.
    const isTwoWords = !/^(?:www\.|http)/i.test(value) && unicode`^[^/]*\.\p{Lu}`.test(value);
    if (isTwoWords || !/^https?:/i.test(href)) return [];
    const label = value.replace(/^(?:https?:\/\/)?(?:www\.)?|\/$/gi, "");
    return [{ kind: "web", label, text: href, target: href, start, end }];
  });

/**
 * The phone numbers, web and mail addresses in a line or a paragraph, in their order. A number that
 * can't be one of the phone's country may be from the first real country among `origins`.
 */
export const findLinks = (text: string, locale: string, origins: string[] = []): Link[] =>
  [
    ...(MAY_HOLD_NUMBER.test(text) ? findNumbers(text, locale, origins) : []),
    ...(MAY_HOLD_ADDRESS.test(text) ? findAddresses(text) : []),
  ]
    .sort((a, b) => a.start - b.start)
    .filter((link, index, all) => all.slice(0, index).every(({ end }) => end <= link.start));
