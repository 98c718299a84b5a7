import type { Region } from "@packages/domain/time/region";

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function readBrowserRegion(): Region {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language.replace(/@.*/, ""));
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions();
  return {
    tag: locale.baseName,
    uses24Hours: !hour12,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
