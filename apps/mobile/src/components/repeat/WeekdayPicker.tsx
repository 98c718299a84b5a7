import { namedWeekdays } from "@packages/i18n/describeRepeat";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";

type Props = { chosen: number[]; onToggle(weekday: number): void };

export function WeekdayPicker({ chosen, onToggle }: Props) {
  const translator = useTranslator();
  return (
    <View
      role="group"
      aria-label={translator.t("repeat.weekdays")}
      className="-mx-3.5 flex-row flex-wrap justify-evenly"
    >
      {namedWeekdays(translator).map(({ weekday, name, shortName }) => {
        const isChosen = chosen.includes(weekday);
        return (
          <Tap
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isChosen}
            onPress={() => onToggle(weekday)}
            className="p-0.5"
          >
            <View
              className={`min-h-10 min-w-10 items-center justify-center rounded-full border ${isChosen ? "border-amber bg-wash" : "border-line"}`}
            >
              <Text
                size="detail"
                weight="medium"
                tone={isChosen ? "accent" : "ink"}
                maxFontSizeMultiplier={1.3}
              >
                {shortName}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
