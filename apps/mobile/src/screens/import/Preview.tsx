import type { ImportPreview } from "@packages/core/queries/import/importPreview";
import { describeImport } from "@packages/i18n/describeImport";
import { View } from "react-native";

import { Button } from "../../components/common/Button";
import { LongList } from "../../components/common/LongList";
import { ProgressBar } from "../../components/common/ProgressBar";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { Text } from "../../components/common/Text";
import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { ImportOptions } from "./ImportOptions";
import { PreviewRow } from "./PreviewRow";
import { useImportChoice } from "./useImportChoice";
import type { DateOrder } from "./useImportFile";

/** Below more tasks than this, the options would be out of sight, so they go above. */
const FEW_TASKS = 4;

type Props = {
  name: string;
  preview: ImportPreview;
  dateOrder: DateOrder;
  onAdded(onlyListId?: string): void;
};

export function Preview({ name, preview, dateOrder, onAdded }: Props) {
  const translator = useTranslator();
  const { t } = translator;
  const today = useNow().date;
  const { count, isChosen, tick, choice, choose, percent, add, cancel } = useImportChoice(
    preview,
    onAdded,
  );
  const { tasks, lists } = preview;
  const areFew = tasks.length <= FEW_TASKS;
  const whyNone = tasks.every(({ isKnown }) => isKnown) ? "nothingNew" : "noneChosen";

  const options = (
    <ImportOptions preview={preview} dateOrder={dateOrder} choice={choice} onChoose={choose} />
  );
  const header = (
    <View className="gap-3 pb-3">
      <View className="px-1">
        <Text role="heading" aria-level={2} size="heading" weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text size="detail" tone="muted" aria-live="polite">
          {describeImport(preview, translator)}
        </Text>
      </View>
      {!areFew && options}
    </View>
  );

  return (
    <>
      <LongList
        data={tasks}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) => (
          <PreviewRow
            task={item}
            index={index}
            today={today}
            showsList={lists.length > 1 && !choice.listId}
            isChosen={isChosen(index)}
            onTick={tick}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={areFew ? <View className="pt-1.5">{options}</View> : null}
      />
      <ScreenFoot>
        {percent === null ? (
          <Button
            label={count > 0 ? t("imports.add", { count }) : t(`imports.${whyNone}`)}
            disabled={count === 0 || !dateOrder.isApplied}
            onPress={add}
          />
        ) : (
          <>
            <Text size="detail" tone="muted" className="text-center">
              {t("imports.adding")}
            </Text>
            <ProgressBar label={t("imports.adding")} percent={percent} />
            <Button
              variant="secondary"
              label={t("common.cancel")}
              disabled={percent === 100}
              onPress={cancel}
            />
          </>
        )}
      </ScreenFoot>
    </>
  );
}
