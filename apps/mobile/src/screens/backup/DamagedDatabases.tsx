import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";

import { Row, RowCard } from "../../components/common/Row";
import { SectionLabel } from "../../components/common/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";
import { useDamagedDatabases } from "./useDamagedDatabases";

export function DamagedDatabases() {
  const { t } = useTranslator();
  const { isAny, share, erase } = useDamagedDatabases();
  if (!isAny) return null;
  return (
    <View>
      <SectionLabel label={t("rescue.damaged.heading")} />
      <RowCard>
        <Row
          icon={Share}
          label={t("rescue.damaged.share")}
          detail={t("rescue.damaged.about")}
          onPress={share}
        />
        <Row icon={Trash} label={t("rescue.erase")} isDestructive onPress={erase} />
      </RowCard>
    </View>
  );
}
