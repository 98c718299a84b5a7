import { useEffect, useState } from "react";

import {
  eraseDamagedDatabases,
  hasDamagedDatabases,
  shareDamagedDatabases,
} from "@packages/core/services/rescue/damagedDatabase";

import { confirm } from "../../components/common/confirm";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

export function useDamagedDatabases() {
  const { ports } = useCore();
  const { t } = useTranslator();
  const [isAny, setIsAny] = useState(false);
  useEffect(() => void attempt(() => hasDamagedDatabases(ports).then(setIsAny)), [ports]);

  const share = () => attempt(() => shareDamagedDatabases(ports));
  const erase = () =>
    attempt(async () => {
      const isConfirmed = await confirm({
        title: t("rescue.damaged.eraseTitle"),
        body: t("rescue.eraseBody"),
        confirmLabel: t("rescue.erase"),
      });
      if (isConfirmed) await eraseDamagedDatabases(ports).then(() => setIsAny(false));
    });

  return { isAny, share, erase };
}
