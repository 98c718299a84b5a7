import { useEffect, useState } from "react";

import { showFailure } from "../components/common/toast";
import { useCore } from "./useCore";

/** Undefined while it is looked up, and null when the file is missing. */
export function useMediaUri(path: string): string | null | undefined {
  const { files } = useCore().ports;
  const [found, setFound] = useState<{ path: string; uri: string | null }>();

  useEffect(() => {
    let isCurrent = true;
    files.uriOf(path).then((uri) => isCurrent && setFound({ path, uri }), showFailure);
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return found?.path === path ? found.uri : undefined;
}
