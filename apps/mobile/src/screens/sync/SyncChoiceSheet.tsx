import CalendarOff from "lucide-react-native/icons/calendar-off";

import { Banner } from "../../components/common/Banner";
import { Sheet } from "../../components/common/Sheet";
import { Spinner } from "../../components/common/Spinner";
import { useAnswer } from "../../hooks/useAnswer";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { ChoiceForm } from "./ChoiceForm";
import type { ChoiceProps } from "./useChoiceForm";

function Content(props: Omit<ChoiceProps, "collections">) {
  const { t } = useTranslator();
  const { value, hasFailed, retry } = useAnswer(
    useCore().ports.systemCalendar[props.kind].collections,
  );
  if (value?.length) return <ChoiceForm {...props} collections={value} />;
  if (!value && !hasFailed) return <Spinner />;
  return (
    <Banner
      icon={CalendarOff}
      message={t(hasFailed ? "sync.failed" : `sync.${props.kind}.none`)}
      action={{ label: t("common.retry"), onPress: retry }}
    />
  );
}

export function SyncChoiceSheet(props: Omit<ChoiceProps, "collections">) {
  const { t } = useTranslator();
  return (
    <Sheet title={t(`sync.${props.kind}.setUp`)}>
      <Content {...props} />
    </Sheet>
  );
}
