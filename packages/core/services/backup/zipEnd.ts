const MAX_16 = 0xffff;
const MAX_32 = 0xffff_ffff;

/** The length of what `zipEnd` gives for a Zip64 file. */
export const ZIP64_END_BYTES = 98;

/** Little-endian. A shift would cut a number at 32 bits. */
const bytesOf = (length: number) => (value: number) =>
  Array.from({ length }, (_, index) => Math.floor(value / 256 ** index) % 256);
const [u16, u32, u64] = [bytesOf(2), bytesOf(4), bytesOf(8)];

/** `offset` and `size` are those of the central directory, and `count` is that of its entries. */
type Directory = { count: number; offset: number; size: number };

const endRecord = ({ count, offset, size }: Directory, disk: number) => [
  u32(0x06054b50),
  u16(disk),
  u16(disk),
  u16(count),
  u16(count),
  u32(size),
  u32(offset),
  u16(0),
];

/** What follows a zip's central directory, as in sections 4.3.14 to 4.3.16 of PKWARE's APPNOTE. */
export function zipEnd(directory: Directory): Uint8Array {
  const { count, offset, size } = directory;
  if (count < MAX_16 && offset < MAX_32 && size < MAX_32)
    return Uint8Array.from(endRecord(directory, 0).flat());

  const head = [u32(0x06064b50), u64(44), u16(45), u16(45), u32(0), u32(0)];
  const values = [count, count, size, offset].map(u64);
  const locator = [u32(0x07064b50), u32(0), u64(offset + size), u32(1)];
  const overflown = endRecord({ count: MAX_16, offset: MAX_32, size: MAX_32 }, MAX_16);
  return Uint8Array.from([...head, ...values, ...locator, ...overflown].flat());
}
