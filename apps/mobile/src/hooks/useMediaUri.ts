import { useEffect, useState } from "react";

import { showFailure } from "../state/failures";
import { useCore } from "./useCore";

/** `uri` is undefined while it is looked up, and null when the file is missing or damaged. */
export function useMediaUri(path: string) {
  const { ports, store } = useCore();
  const [found, setFound] = useState<{ path: string; uri: string | null }>();
  const uri = found?.path === path ? found.uri : undefined;

  useEffect(() => {
    if (uri) return;
    // A restore can bring the file back.
    if (uri === null)
      return store.onChange((tables) => {
        if (tables.has("attachments")) setFound(undefined);
      });
    let isCurrent = true;
    ports.files.uriOf(path).then((uri) => isCurrent && setFound({ path, uri }), showFailure);
    return () => {
      isCurrent = false;
    };
  }, [ports, store, path, uri]);

  return { uri, onDamaged: () => setFound({ path, uri: null }) };
}
