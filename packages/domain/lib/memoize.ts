/** Works each answer out once, and keeps it for as long as the function lives. */
export function memoize<Value>(read: (text: string) => Value) {
  const known = new Map<string, Value>();
  return (text: string): Value => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Value;
  };
}
