const SWISS_CARRIES = "0946827135";

const remainderBy97 = (code: string) =>
  Array.from(code).reduce((rest, sign) => Number(`${rest}${Number.parseInt(sign, 36)}`) % 97, 0);

/** A camera takes 0 for O and 1 for I. In a creditor reference, the check digits show where it did. */
export function withTrueDigits(text: string): string {
  if (!/^RF[\dOIl ]+$/.test(text) || checkDigitsOf(text.replaceAll(" ", "")) === "right")
    return text;
  const mended = text.replaceAll("O", "0").replace(/[Il]/g, "1");
  return checkDigitsOf(mended.replaceAll(" ", "")) === "right" ? mended : text;
}

/** Checks a creditor reference ("RF18…") or a Swiss QR reference. Others have no check digits. */
export function checkDigitsOf(reference: string): "right" | "wrong" | undefined {
  if (/^RF\d\d[A-Z\d]{1,21}$/.test(reference))
    return remainderBy97(reference.slice(4) + reference.slice(0, 4)) === 1 ? "right" : "wrong";
  if (!/^\d{27}$/.test(reference)) return;
  const carry = Array.from(reference).reduce(
    (last, digit) => Number(SWISS_CARRIES[(last + Number(digit)) % 10]),
    0,
  );
  return carry === 0 ? "right" : "wrong";
}
