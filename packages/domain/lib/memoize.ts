/** Works each answer out once, and keeps it for as long as the function lives. */
export function memoize<Value, Key = string>(read: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    const kept = known.get(key);
    if (kept !== undefined || known.has(key)) return kept as Value;
    const value = read(key);
    known.set(key, value);
    return value;
  };
}
