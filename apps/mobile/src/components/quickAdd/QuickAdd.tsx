import { memo } from "react";

import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import { ScrollView, View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Button } from "../common/Button";
import { ButtonRow } from "../common/ButtonRow";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { Input } from "../common/Input";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { DictateButton } from "../memo/DictateButton";
import { EntryChips } from "./EntryChips";
import { type QuickAddTarget, useQuickAdd } from "./useQuickAdd";

/** Memoised, so that a change to the tasks below does not draw it again. */
export const QuickAdd = memo(function QuickAdd(target: QuickAddTarget) {
  const { t } = useTranslator();
  const field = useQuickAdd(target);
  const { text, error, day, lineCount, leftOut, entry, onChangeText, addAsOne, submit } = field;
  const hint = entry?.hint
    ? t(`quickAdd.${entry.hint}`)
    : leftOut.length > 0 && t("quickAdd.leftOut", { lines: leftOut.join(", ") });

  return (
    <View className="gap-1">
      <View
        className={`flex-row items-center gap-3 rounded-md border bg-card pr-0.5 pl-3.5 ${error ? "border-danger" : "border-line"}`}
      >
        <Icon as={Plus} tone="muted" />
        <ScrollView className="max-h-40 flex-1" keyboardShouldPersistTaps="always">
          {/* A multiline field's own placeholder would wrap, and take room from the tasks. */}
          {text === "" && (
            <View aria-hidden className="absolute inset-0 justify-center">
              <Text tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t("quickAdd.placeholder")}
              </Text>
            </View>
          )}
          <Input
            label={t("quickAdd.label")}
            value={text}
            onChangeText={onChangeText}
            onFocus={field.onFocus}
            // A one-line field would drop the line breaks of a pasted list.
            multiline
            submitBehavior="submit"
            enterKeyHint="done"
            onSubmitEditing={submit}
            className="my-0.5"
          />
        </ScrollView>
        {lineCount === 0 && <DictateButton listId={target.listId} day={day} />}
        {lineCount === 1 && (
          <Tap
            aria-label={t("quickAdd.submit")}
            onPress={submit}
            className="items-center justify-center"
          >
            <View className="h-8 w-8 items-center justify-center rounded-full bg-ink">
              <Icon as={ArrowUp} tone="inverse" size={18} />
            </View>
          </Tap>
        )}
      </View>
      <FieldError message={error} />
      {entry && (
        <EntryChips
          entry={entry}
          today={target.now.date}
          listName={entry.listId === target.listId ? undefined : field.listName}
          onDismiss={field.dismiss}
          onPickList={field.pickList}
        />
      )}
      {hint ? (
        <Text
          size="detail"
          tone="muted"
          aria-live="polite"
          numberOfLines={entry?.hint ? undefined : 2}
        >
          {hint}
        </Text>
      ) : null}
      {lineCount > 1 && (
        <ButtonRow className="py-1">
          <Button
            variant="secondary"
            label={t("quickAdd.asOne")}
            onPress={addAsOne}
            className="grow"
          />
          <Button
            label={t("quickAdd.asMany", { count: lineCount })}
            onPress={submit}
            className="grow"
          />
        </ButtonRow>
      )}
    </View>
  );
});
