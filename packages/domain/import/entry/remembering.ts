/** A file repeats its dates and zones, so each is worked out once. */
export function remembering<Value>(read: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string): Value => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
