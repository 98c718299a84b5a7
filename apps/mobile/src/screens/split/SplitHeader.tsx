import type { Page } from "@packages/domain/attachment/page";
import ScanText from "lucide-react-native/icons/scan-text";
import { View } from "react-native";

import { Banner } from "../../components/common/Banner";
import { SectionLabel } from "../../components/common/SectionLabel";
import { Spinner } from "../../components/common/Spinner";
import { Text } from "../../components/common/Text";
import { useTranslator } from "../../hooks/useTranslator";
import { OutlinedPhoto } from "./OutlinedPhoto";
import type { Split } from "./useSplit";

function Guidance({ split: { status, shown, count, actions, readAgain } }: { split: Split }) {
  const { t } = useTranslator();
  if (status === "reading")
    return (
      <View className="flex-row items-center justify-center gap-2 py-8">
        <Spinner />
        <Text tone="muted">{t("draft.reading")}</Text>
      </View>
    );
  if (shown.length === 0) {
    const retry = { label: t("common.retry"), onPress: readAgain };
    return (
      <Banner
        icon={ScanText}
        message={t(status === "read" ? "split.noText" : "split.unreadable")}
        action={status === "read" ? undefined : retry}
        className="my-3"
      />
    );
  }
  const areAllSelected = count === shown.length;
  const selectAll = {
    label: t(areAllSelected ? "split.selectNone" : "split.selectAll"),
    onPress: () => actions.selectAll(!areAllSelected),
  };
  return <SectionLabel label={t("split.hint")} action={selectAll} />;
}

export const SplitHeader = ({ pages, split }: { pages: Page[]; split: Split }) => (
  <>
    <OutlinedPhoto pages={pages} blocks={split.blocks} onToggle={split.actions.toggle} />
    <Guidance split={split} />
  </>
);
