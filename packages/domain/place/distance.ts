import type { Position } from "./placeSchema";

const EARTH_RADIUS_M = 6_371_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

export function metresBetween(a: Position, b: Position): number {
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const share = haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, share)));
}
