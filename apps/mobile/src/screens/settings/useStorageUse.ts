import { useCallback, useState } from "react";

import { type StorageUse, measureStorage } from "@packages/core/services/settings/storageUse";

import { useCore } from "../../hooks/useCore";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { showFailure } from "../../state/failures";

/** Measured afresh each time its screen or sheet comes into view. */
export function useStorageUse(): StorageUse | undefined {
  const core = useCore();
  const [bytes, setBytes] = useState<StorageUse>();
  useWhileVisible(
    useCallback(() => {
      let isVisible = true;
      measureStorage(core).then((measured) => isVisible && setBytes(measured), showFailure);
      return () => {
        isVisible = false;
      };
    }, [core]),
  );
  return bytes;
}
