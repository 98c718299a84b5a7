const GROUPED = /^[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*$/;

/** "1.234" is a thousand in Germany, and may be a slip of the finger for 1.23 in Britain. */
export const isAmbiguousAmount = (typed: string): boolean => /^\D*\d{1,3}[.,]\d{3}\D*$/.test(typed);

/**
 * An amount as any country writes it ("1.124,60", "£1,124.6", "1'124.–") as "1124.60". What is no
 * amount, or could be two, comes back as it is.
 */
export function asAmount(typed: string): string {
  const number = typed.replace(/[€£$]/g, "").replace(/\s+/g, " ").trim();
  const [, whole = "", point, cents = ""] = /^(.*?)(?:([.,])(\d\d?|[-–]+|))?$/.exec(number) ?? [];
  const separator = GROUPED.exec(whole)?.[1];
  const isNumber = separator ? separator !== point : /^\d*$/.test(whole) && /\d/.test(number);
  if (!isNumber || (!point && isAmbiguousAmount(number))) return typed;
  const units = whole.replace(/\D/g, "").replace(/^0+/, "") || "0";
  return `${units}.${cents.replace(/\D/g, "").padEnd(2, "0")}`;
}
