import type { Size } from "../attachment/photoSize";

// In points. A page is as wide as A4, and as high as its photo's shape makes it.
const PAGE_WIDTH = 595;

const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];

/** A JPEG's own header. A scan can be grey, and a copy with marks need not have its photo's size. */
function frameOf(jpeg: Uint8Array) {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.length);
  for (let at = 2; at + 9 < jpeg.length; at += 2 + view.getUint16(at + 2))
    if (FRAME_MARKERS.includes(view.getUint16(at)))
      return {
        height: view.getUint16(at + 5),
        width: view.getUint16(at + 7),
        isGrey: jpeg[at + 9] === 1,
      };
  return null;
}

/**
 * Writes a PDF with a JPEG on each page. A PDF holds a JPEG as it is, so one page at a time is in
 * memory, where a PDF library would hold them all.
 */
export async function writePagesPdf(
  pages: (Size & { readJpeg(): Promise<Uint8Array> })[],
  write: (bytes: Uint8Array) => Promise<void>,
): Promise<void> {
  const offsets: number[] = [];
  let length = 0;

  async function put(...parts: (string | Uint8Array)[]) {
    for (const part of parts) {
      const bytes = typeof part === "string" ? new TextEncoder().encode(part) : part;
      length += bytes.length;
      await write(bytes);
    }
  }
  /** Objects are numbered from 1, in the order in which they are written. */
  function putObject(entries: string, stream?: string | Uint8Array) {
    const start = `${offsets.push(length)} 0 obj\n<< ${entries}`;
    return stream
      ? put(`${start} /Length ${stream.length} >>\nstream\n`, stream, "\nendstream\nendobj\n")
      : put(`${start} >>\nendobj\n`);
  }
  const numberOfPage = (index: number) => 3 + 3 * index;

  await put("%PDF-1.4\n%ÿÿ\n");
  await putObject("/Type /Catalog /Pages 2 0 R");
  const kids = pages.map((_, index) => `${numberOfPage(index)} 0 R`).join(" ");
  await putObject(`/Type /Pages /Count ${pages.length} /Kids [${kids}]`);
  for (const [index, page] of pages.entries()) {
    const jpeg = await page.readJpeg();
    const { width, height, isGrey } = { ...page, ...frameOf(jpeg) };
    const [contents, image] = [numberOfPage(index) + 1, numberOfPage(index) + 2];
    const pageHeight = Math.round((PAGE_WIDTH * height) / width);
    await putObject(
      `/Type /Page /Parent 2 0 R /MediaBox [0 0 ${PAGE_WIDTH} ${pageHeight}]
      /Contents ${contents} 0 R /Resources << /XObject << /Photo ${image} 0 R >> >>`,
    );
    await putObject("", `${PAGE_WIDTH} 0 0 ${pageHeight} 0 0 cm /Photo Do`);
    await putObject(
      `/Type /XObject /Subtype /Image /Width ${width} /Height ${height}
      /ColorSpace /Device${isGrey ? "Gray" : "RGB"} /BitsPerComponent 8 /Filter /DCTDecode`,
      jpeg,
    );
  }
  const size = offsets.length + 1;
  const table = offsets.map((offset) => `${String(offset).padStart(10, "0")} 00000 n \n`).join("");
  await put(
    `xref\n0 ${size}\n0000000000 65535 f \n${table}`,
    `trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${length}\n%%EOF\n`,
  );
}
