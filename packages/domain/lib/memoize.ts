/** Works each answer out once, and keeps it for as long as the function lives. With `max` answers, it starts afresh. */
export function memoize<Value, Key = string>(read: (key: Key) => Value, max = Infinity) {
  const known = new Map<Key, Value>();
  return (key: Key): Value => {
    const kept = known.get(key);
    if (kept !== undefined || known.has(key)) return kept as Value;
    const value = read(key);
    if (known.size >= max) known.clear();
    known.set(key, value);
    return value;
  };
}
