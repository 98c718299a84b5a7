import fc from "fast-check";
import { expect, it } from "vitest";

import { readCoordinates, writeCoordinates } from "./coordinates";
import { metresBetween } from "./distance";

it.each([
  "52.52, 13.405",
  "52.52,13.405",
  "\u202a52.52\u00a013.405\u202c\r\n",
  "(52.52; 13.405)",
  "52.52\t13.405",
  "Lat: 52.52, Lng: 13.405",
  "52,52 13,405",
  "52,52, 13,405",
  "52,52;13,405",
  "52,52,13,405",
  "52,52000° N, 13,40500° O",
  "n52.52 e13.405",
  "13.405°E 52.52°N",
  `52°31'12.0"N 13°24'18.0"E`,
  "52° 31′ 12″ N, 13° 24′ 18″ O",
  "N 52° 31.2' E 13° 24.3'",
  "geo:52.52,13.405?z=17",
  "geo:0,0?q=52.52,13.405(Home)",
  "https://maps.apple.com/?ll=52.52,13.405&q=Pin",
  "https://www.google.com/maps/search/?api=1&query=52.52%2C13.405",
  "https://www.google.com/maps/place/Home/@52.5,13.3,17z/data=!3m1!3d52.52!4d13.405",
  "google.com/maps/place/52.52,13.405",
  "https://www.google.com/maps/place/52.52,+13.405/@52.5,13.3,17z",
  "maps.apple.com/?ll=52.52,13.405",
  "https://www.openstreetmap.org/#map=17/52.52/13.405",
])("reads %j", (text) => {
  expect(readCoordinates(text, "de-DE")).toEqual({ lat: 52.52, lon: 13.405 });
});

it.each(["-33.45, -70.5", "−33,45 −70,5", "-33,45,-70,5", "33°27'S 70°30'W", "33,45 S 70,5 O"])(
  "reads south and west in %j",
  (text) => expect(readCoordinates(text, "es-CL")).toEqual({ lat: -33.45, lon: -70.5 }),
);

it("keeps the sign of an angle under one degree", () => {
  expect(readCoordinates("51°30' -0°6'", "en-GB")).toEqual({ lat: 51.5, lon: -0.1 });
});

it.each([
  ["", "unreadable"],
  ["52.52", "unreadable"],
  ["12 High Street, Flat 3", "unreadable"],
  ["52.52, 13.405, 34", "unreadable"],
  ["52.52 N 13.405 S", "unreadable"],
  ["52,13", "ambiguous"],
  ["52,5,13", "ambiguous"],
  ["52.52 N 13.405 O", "ambiguous"],
  ["113.405, 52.52", "outOfRange"],
  ["52°75'N 13°24'E", "outOfRange"],
  ["https://maps.app.goo.gl/k3Zq", "linkWithout"],
  ["geo:0,0?q=High+Street", "linkWithout"],
])("names what is wrong with %j", (text, problem) => {
  expect(readCoordinates(text, "en-GB")).toBe(problem);
});

it("reads what it writes, with points or with commas", () => {
  const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lon) => {
      const text = writeCoordinates({ lat, lon });
      expect(readCoordinates(text, "en-GB")).toEqual({ lat, lon });
      expect(readCoordinates(text.replaceAll(".", ","), "de-DE")).toEqual({ lat, lon });
    }),
  );
});

it("measures across the date line", () => {
  expect(metresBetween({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222.4, 0);
});
