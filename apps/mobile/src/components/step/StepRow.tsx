import { memo } from "react";

import type { Step } from "@packages/core/rows/step/stepTables";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { FieldError } from "../common/FieldError";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Tap } from "../common/Tap";
import { MoveSheet } from "../sortable/MoveSheet";
import { TickBox } from "../task/TickBox";
import { useStep } from "./useSteps";

type Props = Step & { count: number; isArranging: boolean; readOnly: boolean };

export const StepRow = memo(function StepRow({ count, isArranging, readOnly, ...step }: Props) {
  const { t } = useTranslator();
  const { title, isDone, toggle, move, remove } = useStep(step);
  const name = { title: step.title };
  const offerMoves = () =>
    openSheet(
      <MoveSheet name={step.title} position={step.sortIndex} count={count} onMove={move} />,
    );

  return (
    <View className="flex-row items-start border-line border-t py-1">
      <Tap
        role="checkbox"
        aria-checked={isDone}
        aria-label={step.title}
        disabled={readOnly}
        onPress={toggle}
        className="justify-center"
      >
        <TickBox isTicked={isDone} />
      </Tap>
      <View className="flex-1">
        <Input
          label={t("steps.step", { number: step.sortIndex + 1 })}
          tone={isDone ? "muted" : "ink"}
          style={isDone ? { textDecorationLine: "line-through" } : undefined}
          multiline
          blurOnSubmit
          enterKeyHint="done"
          readOnly={readOnly}
          {...title.input}
        />
        <FieldError message={title.error} />
      </View>
      {isArranging && (
        <IconButton
          icon={ArrowUpDown}
          tone="muted"
          label={t("steps.move", name)}
          onPress={offerMoves}
        />
      )}
      {(isArranging || title.input.value === "") && (
        <IconButton icon={X} tone="danger" label={t("steps.remove", name)} onPress={remove} />
      )}
    </View>
  );
});
