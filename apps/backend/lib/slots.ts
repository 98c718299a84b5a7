export type Release = () => void;

/** `capacity` slots for each key. The function takes some until released, or gives null if full. */
export function createSlots(capacity: number) {
  const taken = new Map<string, number>();

  return (key: string, count = 1): Release | null => {
    const total = (taken.get(key) ?? 0) + count;
    if (total > capacity) return null;
    taken.set(key, total);
    return () => {
      const left = (taken.get(key) ?? 0) - count;
      if (left > 0) taken.set(key, left);
      else taken.delete(key);
    };
  };
}
