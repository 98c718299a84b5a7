import BellOff from "lucide-react-native/icons/bell-off";
import Smartphone from "lucide-react-native/icons/smartphone";

import { useWording } from "../../hooks/useWording";
import { Banner } from "../common/Banner";
import { SwitchRow } from "../common/SwitchRow";
import { ProBadge } from "../pro/ProBadge";
import { useLiveSwitch } from "./useLiveSwitch";

export function LiveSwitch() {
  const { t } = useWording();
  const { system, isOn, isBlocked, change, openSettings } = useLiveSwitch();
  return (
    <>
      <SwitchRow
        icon={Smartphone}
        label={t("glance.live")}
        detail={t(`glance.liveDetail.${system}`)}
        isOn={isOn}
        onChange={change}
      >
        <ProBadge />
      </SwitchRow>
      {isBlocked && (
        <Banner
          icon={BellOff}
          message={t(`glance.liveBlocked.${system}`)}
          action={{ label: t("common.openSettings"), onPress: openSettings }}
          className="mb-3.5"
        />
      )}
    </>
  );
}
