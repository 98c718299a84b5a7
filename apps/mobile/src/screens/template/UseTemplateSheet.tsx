import { readTemplateDetail } from "@packages/core/queries/template/templateQueries";
import { dueOfItem } from "@packages/domain/template/templateSchema";
import ChevronDown from "lucide-react-native/icons/chevron-down";

import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useIsShared } from "../../hooks/useIsShared";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useNow } from "../../hooks/useNow";
import { usePaging } from "../../hooks/usePaging";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { useApplyTemplate } from "./useApplyTemplate";

const ROWS_AT_FIRST = 8;

function UseTemplateSheet({ templateId, onUsed }: { templateId: string; onUsed(): void }) {
  const { t, formats } = useTranslator();
  const today = useNow().date;
  const create = useApplyTemplate(templateId, onUsed);
  const { limit, showMore } = usePaging(ROWS_AT_FIRST);
  const template = useLiveQuery(readTemplateDetail, templateId);
  const isShared = useIsShared();

  if (!template) return null;
  const count = template.items.length;
  return (
    <Sheet title={template.name} subtitle={t("template.fromToday")}>
      <Rows>
        {template.items.slice(0, limit).map((item) => {
          const due = dueOfItem(item, today);
          const when = due ? formats.due(due, today) : t("due.none");
          const detail = isShared(item.listId) ? t("share.sharedList") : undefined;
          return <Row key={item.id} label={item.title} detail={detail} value={when} />;
        })}
        {count > limit && (
          <Row
            icon={ChevronDown}
            label={t("template.more", { count: count - limit })}
            onPress={() => showMore(limit)}
          />
        )}
      </Rows>
      <SheetButtons label={t("pro.create", { count })} onPress={create} />
    </Sheet>
  );
}

/** Today comes into view once the sheet has gone, so drawing it doesn't hold up the confirmation. */
export function offerTemplate(templateId: string): void {
  let isUsed = false;
  const onUsed = () => {
    isUsed = true;
  };
  openSheet(<UseTemplateSheet templateId={templateId} onUsed={onUsed} />, () => {
    if (isUsed) openScreen("Tabs", { screen: "Today" });
  });
}
