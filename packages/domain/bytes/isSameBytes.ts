/** A copy, since a view of words must start at a multiple of four. The last is filled with zeros. */
function wordsOf(bytes: Uint8Array): Int32Array {
  const words = new Int32Array(Math.ceil(bytes.length / 4));
  new Uint8Array(words.buffer).set(bytes);
  return words;
}

/** Four bytes at a time, since without a JIT each step of the loop counts. */
export function isSameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  const [ours, theirs] = [wordsOf(a), wordsOf(b)];
  for (let at = ours.length - 1; at >= 0; at--) if (ours[at] !== theirs[at]) return false;
  return true;
}
