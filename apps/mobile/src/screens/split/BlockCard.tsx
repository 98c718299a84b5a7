import { memo } from "react";

import { describeFailure } from "@packages/core/lib/refusal";
import { type Block, titleErrorOf, valuesOf } from "@packages/domain/split/splitBlocks";
import type { WallDate } from "@packages/domain/time/wallTime";
import { describeRepeat } from "@packages/i18n/describeRepeat";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Calendar from "lucide-react-native/icons/calendar";
import Repeat from "lucide-react-native/icons/repeat";
import UnfoldVertical from "lucide-react-native/icons/unfold-vertical";
import { View } from "react-native";

import { Chip, Chips } from "../../components/common/Chip";
import { FieldError } from "../../components/common/FieldError";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { DueSheet } from "../../components/due/DueSheet";
import { RepeatSheet } from "../../components/repeat/RepeatSheet";
import { TickBox } from "../../components/task/TickBox";
import { TitleInput } from "../../components/task/TitleInput";
import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import type { BlockActions } from "./useBlocks";

type Props = {
  block: Block;
  actions: BlockActions;
  today: WallDate;
  canJoin: boolean;
  canSeparate: boolean;
  showsError: boolean;
};

function BlockFields({ block, actions, today, canJoin, canSeparate, showsError }: Props) {
  const translator = useTranslator();
  const { t, formats } = translator;
  const { id, lines } = block;
  const { title, due, repeatRule } = valuesOf(block);
  const error = showsError && titleErrorOf(block);
  const pickDue = () =>
    openSheet(
      <DueSheet
        value={due}
        onPick={(picked) => actions.edit(id, { due: picked })}
        onClear={() => actions.edit(id, { due: null })}
      />,
    );

  return (
    <View className="flex-1 pb-1.5">
      <TitleInput
        size="body"
        weight="medium"
        value={title}
        autoFocus={lines.length === 0 && title === ""}
        onChangeText={(text) => actions.edit(id, { title: text })}
      />
      <FieldError message={error ? describeFailure(error, t) : undefined} />
      <Chips className="-mt-1">
        <Chip
          icon={Calendar}
          label={due ? formats.due(due, today) : t("due.none")}
          onPress={pickDue}
        />
        {due && repeatRule && (
          <Chip
            icon={Repeat}
            label={describeRepeat(repeatRule, translator)}
            onPress={() =>
              openSheet(
                <RepeatSheet
                  task={{ due, repeatRule, repeatSlot: null, successorId: null }}
                  onPick={(choice) => actions.edit(id, choice)}
                />,
              )
            }
          />
        )}
        {canJoin && (
          <Chip icon={ArrowUpToLine} label={t("split.join")} onPress={() => actions.join(id)} />
        )}
        {canSeparate && lines.length > 1 && (
          <Chip
            icon={UnfoldVertical}
            label={t("split.separate")}
            onPress={() => actions.separate(id)}
          />
        )}
      </Chips>
    </View>
  );
}

export const BlockCard = memo(function BlockCard(props: Props) {
  const { t, formats } = useTranslator();
  const { id, isSelected } = props.block;
  const { due } = valuesOf(props.block);
  const title = valuesOf(props.block).title || t("draft.heading");

  return (
    <View
      role="group"
      aria-label={title}
      className={`mb-2 flex-row items-start rounded-lg border pr-3 ${isSelected ? "border-card bg-card" : "border-faint border-dashed"}`}
    >
      <Tap
        role="checkbox"
        aria-checked={isSelected}
        aria-label={title}
        onPress={() => props.actions.toggle(id)}
        className={`flex-row gap-3 px-3 py-2.5 ${isSelected ? "" : "flex-1"}`}
      >
        <TickBox means="selected" isTicked={isSelected} />
        {!isSelected && (
          <View className="flex-1">
            <Text tone="muted" numberOfLines={2}>
              {title}
            </Text>
            {due && (
              <Text size="detail" tone="muted">
                {formats.due(due, props.today)}
              </Text>
            )}
          </View>
        )}
      </Tap>
      {/* The key keeps a recycled row from carrying its keyboard focus over to another block. */}
      {isSelected && <BlockFields key={id} {...props} />}
    </View>
  );
});
