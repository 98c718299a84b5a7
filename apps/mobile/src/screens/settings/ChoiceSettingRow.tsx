import type { Setting } from "@packages/core/rows/settings/setting";
import type { LucideIcon } from "lucide-react-native";

import { ChoiceRow } from "../../components/common/ChoiceRow";
import { Row, Rows } from "../../components/common/Row";
import { Sheet } from "../../components/common/Sheet";
import { useSetting } from "../../hooks/useSetting";
import { closeAnd, openSheet } from "../../state/sheets";

type Props<Value extends string> = {
  icon: LucideIcon;
  label: string;
  setting: Setting<Value>;
  /** Each choice's words, in the order in which they are offered. */
  choices: Record<Value, string>;
};

export function ChoiceSettingRow<Value extends string>({
  icon,
  label,
  setting,
  choices,
}: Props<Value>) {
  const [value, change] = useSetting(setting);
  const offer = () =>
    openSheet(
      <Sheet title={label}>
        <Rows>
          {(Object.keys(choices) as Value[]).map((choice) => (
            <ChoiceRow
              key={choice}
              label={choices[choice]}
              isChosen={choice === value}
              onPress={closeAnd(() => change(choice))}
            />
          ))}
        </Rows>
      </Sheet>,
    );
  return <Row icon={icon} label={label} value={value && choices[value]} onPress={offer} />;
}
