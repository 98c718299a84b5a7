import type { Page } from "@playwright/test";

const asFile = (name: string, dataUrl: string) => ({
  name,
  mimeType: dataUrl.slice("data:".length, dataUrl.indexOf(";")),
  buffer: Buffer.from(dataUrl.slice(dataUrl.indexOf(",")), "base64"),
});

const EXIF = Buffer.from(
  [
    "ffe1 0064 457869660000 4d4d002a00000008",
    // Orientation 6, which is "turn clockwise", and where the GPS entries start.
    "0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000",
    // 52° 31' 12" north.
    "0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000",
    "00000034 00000001 0000001f 00000001 0000000c 00000001",
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

/** The rent note as a phone saves it: on its side, with a turn and a place in EXIF. */
export async function cameraRollPhoto(page: Page, longestSide = 4000) {
  const dataUrl = await page.evaluate(async (width) => {
    const height = width * 0.75;
    const note = await createImageBitmap(await (await fetch("/samples/rent-note.jpg")).blob());
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    const context = canvas.getContext("2d");
    context.rotate(-Math.PI / 2);
    context.drawImage(note, -height, 0, height, width);
    return canvas.toDataURL("image/jpeg");
  }, longestSide);
  const { buffer, ...file } = asFile("IMG_0001.jpg", dataUrl);
  return { ...file, buffer: Buffer.concat([buffer.subarray(0, 2), EXIF, buffer.subarray(2)]) };
}

/** Black text on a transparent ground. */
export async function transparentImage(page: Page, text: string, degrees: number) {
  const dataUrl = await page.evaluate(
    (line) => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 900, height: 900 });
      const context = canvas.getContext("2d");
      context.translate(450, 450);
      context.rotate((line.degrees * Math.PI) / 180);
      Object.assign(context, { font: "56px sans-serif", textAlign: "center" });
      context.fillText(line.text, 0, 0);
      return canvas.toDataURL();
    },
    { text, degrees },
  );
  return asFile("screenshot.png", dataUrl);
}

/** A sheet of paper with these lines on it, as long as they need. */
export async function printedPage(page: Page, text: string) {
  const dataUrl = await page.evaluate((lines) => {
    const height = Math.max(1200, 140 + lines.length * 80);
    const canvas = Object.assign(document.createElement("canvas"), { width: 900, height });
    const context = canvas.getContext("2d");
    context.fillStyle = "white";
    context.fillRect(0, 0, 900, height);
    Object.assign(context, { font: "28px sans-serif", fillStyle: "black" });
    for (const [row, line] of lines.entries()) context.fillText(line, 70, 110 + row * 80);
    return canvas.toDataURL();
  }, text.split("\n"));
  return asFile("page.png", dataUrl);
}

/** Every image in the app's folder, largest first. */
export const storedImages = (page: Page) =>
  page.evaluate(async () => {
    const documents = await (await navigator.storage.getDirectory()).getDirectoryHandle(
      "documents",
    );
    const images = [];
    for await (const handle of (await documents.getDirectoryHandle("media")).values()) {
      const file = await handle.getFile();
      const { width, height } = await createImageBitmap(file);
      images.push({ width, height, hasExif: (await file.text()).includes("Exif\0\0") });
    }
    return images.sort((a, b) => b.height - a.height);
  });
