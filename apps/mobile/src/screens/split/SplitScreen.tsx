import ChevronDown from "lucide-react-native/icons/chevron-down";
import Plus from "lucide-react-native/icons/plus";

import { Button } from "../../components/common/Button";
import { LongList } from "../../components/common/LongList";
import { Row, RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { StackHeader } from "../../components/common/StackHeader";
import { ListRow } from "../../components/list/ListRow";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";
import { BlockCard } from "./BlockCard";
import { SplitHeader } from "./SplitHeader";
import { useSplit } from "./useSplit";

export function SplitScreen({ route, navigation }: ScreenProps<"Split">) {
  const { t } = useTranslator();
  const today = useNow().date;
  const { pages, base } = route.params;
  // The screen that the photo came from closes too, so that the new tasks are in view.
  const split = useSplit(pages, base, () => navigation.pop(2));
  const { count, actions } = split;

  const footer = (
    <RowCard>
      {split.isFolded && (
        <Row icon={ChevronDown} label={t("split.unfold")} onPress={actions.unfold} />
      )}
      <Row icon={Plus} label={t("split.add")} onPress={actions.add} />
      <ListRow listId={split.listId} onChange={split.setListId} />
    </RowCard>
  );
  return (
    <Screen>
      <StackHeader title={t("split.title")} exit="close" />
      <LongList
        ref={split.list}
        data={split.shown}
        keyExtractor={(block) => String(block.id)}
        renderItem={({ item, index }) => (
          <BlockCard
            block={item}
            actions={actions}
            today={today}
            canJoin={!split.isFolded && index > 0}
            canSeparate={!split.isFolded}
            showsError={split.hasTried}
          />
        )}
        ListHeaderComponent={<SplitHeader pages={pages} split={split} />}
        ListFooterComponent={split.status === "reading" ? null : footer}
      />
      <ScreenFoot>
        <Button
          label={count > 0 ? t("pro.create", { count }) : t("split.nothingSelected")}
          disabled={count === 0}
          onPress={split.save}
        />
      </ScreenFoot>
    </Screen>
  );
}
