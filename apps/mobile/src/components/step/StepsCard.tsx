import { useDeferredValue, useState } from "react";

import type { TaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import Check from "lucide-react-native/icons/check";
import ListChecks from "lucide-react-native/icons/list-checks";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { useColors } from "../../theme/Theme";
import { FieldError } from "../common/FieldError";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Input } from "../common/Input";
import { Row, RowCard } from "../common/Row";
import { TextButton } from "../common/TextButton";
import { describeOffer } from "./describeOffer";
import { StepRow } from "./StepRow";
import { useNewSteps } from "./useSteps";

/** More would slow the opening of a task, and push its pages and dates far down. */
export const FOLDED_STEPS = 10;
/** Below a payment no more are in sight, so the others are drawn once the screen shows. */
const STEPS_BELOW_PAYMENT = 5;

type Props = {
  task: TaskDetail;
  /** Given once "Add steps" was chosen: what the task's pages suggest. */
  offered?: string[];
};

export function StepsCard({ task: { id, steps, status, payment }, offered }: Props) {
  const { t } = useTranslator();
  const { accent } = useColors();
  const [showsAll, setShowsAll] = useState(false);
  const [isArranging, setIsArranging] = useState(false);
  const { text, setText, error, submit, accept } = useNewSteps(id, () => setShowsAll(true));
  const readOnly = status === "deleted";
  const limit = useDeferredValue(FOLDED_STEPS, payment ? STEPS_BELOW_PAYMENT : FOLDED_STEPS);
  const shown = showsAll ? steps : steps.slice(0, limit);
  if (steps.length === 0 && !offered && !text) return null;

  return (
    <RowCard>
      {steps.length === 0 && offered?.[0] && (
        <Row icon={ListChecks} {...describeOffer(offered, t)} onPress={() => accept(offered)} />
      )}
      {shown.map((step) => (
        <StepRow
          key={step.id}
          {...step}
          count={steps.length}
          isArranging={isArranging}
          readOnly={readOnly}
        />
      ))}
      {shown.length < steps.length && (
        <TextButton
          label={t("steps.showAll", { count: steps.length })}
          onPress={() => setShowsAll(true)}
          className="border-line border-t pl-11"
        />
      )}
      {!readOnly && (
        <View className="flex-row items-start border-line border-t py-1">
          <View className="h-11 w-11 justify-center pl-0.5">
            <Icon as={Plus} tone="accent" size={22} />
          </View>
          <View className="flex-1">
            <Input
              label={t("steps.add")}
              placeholder={t("steps.add")}
              placeholderTextColor={accent}
              autoFocus={offered?.length === 0}
              multiline
              submitBehavior="submit"
              enterKeyHint="done"
              value={text}
              onChangeText={setText}
              onSubmitEditing={submit}
            />
            <FieldError message={error} />
          </View>
          {text ? (
            <IconButton icon={Check} tone="accent" label={t("steps.addTyped")} onPress={submit} />
          ) : (
            steps.length > 0 && (
              <IconButton
                icon={isArranging ? Check : ArrowUpDown}
                tone={isArranging ? "accent" : "muted"}
                label={t(isArranging ? "steps.finishArranging" : "steps.arrange")}
                onPress={() => setIsArranging(!isArranging)}
              />
            )
          )}
        </View>
      )}
    </RowCard>
  );
}
