import { expoModule } from "../host/define";

export default expoModule("ExpoLocalization", ({ region, clock }) => ({
  getLocales() {
    const [languageCode, regionCode = null] = region().tag.split("-");
    return [{ languageTag: region().tag, languageCode, regionCode, textDirection: "ltr" }];
  },
  getCalendars: () => [
    {
      calendar: "gregory",
      timeZone: clock.timeZone(),
      uses24hourClock: region().uses24Hours,
      // Here Sunday is 1.
      firstWeekday: region().firstWeekday + 1,
    },
  ],
}));
