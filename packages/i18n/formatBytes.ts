import type { Translate } from "./translate";

/** Decimal units, as phones show them. Rounded up, so that something never reads as nothing. */
export function formatBytes(bytes: number, t: Translate): string {
  const inUnitsOf = (unit: number) => ({ size: Math.ceil((bytes * 10) / unit) / 10 });
  return bytes < 1e9
    ? t("common.megabytes", inUnitsOf(1e6))
    : t("common.gigabytes", inUnitsOf(1e9));
}
