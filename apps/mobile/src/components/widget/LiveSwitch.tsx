import BellOff from "lucide-react-native/icons/bell-off";
import Smartphone from "lucide-react-native/icons/smartphone";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { SwitchRow } from "../common/SwitchRow";
import { ProBadge } from "../pro/ProBadge";
import { useLiveSwitch } from "./useLiveSwitch";

export function LiveSwitch() {
  const { t } = useTranslator();
  const { system, isOn, isBlocked, change, openSettings } = useLiveSwitch();
  return (
    <>
      <SwitchRow
        icon={Smartphone}
        label={t("widgets.live")}
        detail={t(`widgets.liveDetail.${system}`)}
        isOn={isOn}
        onChange={change}
      >
        <ProBadge />
      </SwitchRow>
      {isBlocked && (
        <Banner
          icon={BellOff}
          message={t(`widgets.liveBlocked.${system}`)}
          action={{ label: t("common.openSettings"), onPress: openSettings }}
          className="mb-3.5"
        />
      )}
    </>
  );
}
