/** Keeps what `load` gives for each name. A load that failed is tried again when next asked for. */
export function loadOnce<Name, Loaded>(load: (name: Name) => Promise<Loaded>) {
  const loads = new Map<Name, Promise<Loaded>>();
  return (name: Name): Promise<Loaded> => {
    const loading = loads.get(name) ?? load(name);
    loads.set(name, loading);
    loading.catch(() => loads.delete(name));
    return loading;
  };
}
