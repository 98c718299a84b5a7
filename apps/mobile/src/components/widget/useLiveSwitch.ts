import { useCallback, useState } from "react";

import { setLive } from "@packages/core/commands/widget/setLive";
import { isLiveOn } from "@packages/core/queries/widget/liveSetting";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePermission } from "../../hooks/usePermission";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { attempt } from "../../state/failures";
import { usePro } from "../pro/usePro";

export function useLiveSwitch() {
  const { ports, store } = useCore();
  const { widgets, lifecycle } = ports;
  const { withPro } = usePro();
  const notifications = usePermission("notifications");
  const isOn = useLiveQuery(isLiveOn) ?? false;
  const [isAllowed, setIsAllowed] = useState(true);

  const askPhone = useCallback(
    () => attempt(async () => setIsAllowed(await widgets.isLiveAllowed())),
    [widgets],
  );
  useWhileVisible(
    useCallback(() => {
      askPhone();
      return lifecycle.onForegroundChange(askPhone);
    }, [askPhone, lifecycle]),
  );

  async function turnOn(): Promise<void> {
    if (widgets.system() === "android") await notifications.request();
    await askPhone();
    await store.write((tx) => setLive(tx, true));
  }
  const turnOff = () => store.write((tx) => setLive(tx, false));

  return {
    system: widgets.system(),
    isOn,
    isBlocked: isOn && !isAllowed,
    change: (isToShow: boolean) => (isToShow ? withPro("liveToday", turnOn) : attempt(turnOff)),
    openSettings: notifications.openSettings,
  };
}
