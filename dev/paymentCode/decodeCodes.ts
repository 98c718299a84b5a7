import { readBarcodes } from "zxing-wasm/reader";

/** Callers tell ZXing where this is. By itself it would fetch it from the internet. */
export const ZXING_FILE = "zxing_reader.wasm";

/** The texts of the QR codes in a JPEG or PNG file, or in pixels. */
export async function decodeCodes(
  picture: Blob | Uint8Array | Omit<ImageData, "colorSpace">,
): Promise<string[]> {
  const codes = await readBarcodes(picture as ImageData, {
    formats: ["QRCode"],
    textMode: "Plain",
  });
  return codes.filter(({ isValid }) => isValid).map(({ text }) => text);
}
