import { shorten } from "@packages/domain/text/shorten";
import type { Translate } from "@packages/i18n/translate";

/** The words of a row that offers these steps. */
export function describeOffer(titles: string[], t: Translate) {
  const all = titles.join("; ");
  const start = shorten(all);
  return {
    label: t("steps.offer", { count: titles.length }),
    detail: start === all ? all : `${start}…`,
  };
}
