import type { ReactNode } from "react";

import { View } from "react-native";

import { Tap } from "./Tap";
import { Text, type Tone } from "./Text";

type Props = {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
  action?: { label: string; onPress(): void };
};

export const SectionLabel = ({ label, tone = "muted", leading, action }: Props) => (
  <View className="flex-row flex-wrap items-end justify-between gap-x-3 px-1">
    <View className="max-w-full flex-row items-center gap-1.5 pt-2.5 pb-2">
      {leading}
      <Text
        role="heading"
        aria-level={2}
        size="detail"
        weight="semibold"
        tone={tone}
        className="shrink"
      >
        {label}
      </Text>
    </View>
    {action && (
      <Tap onPress={action.onPress} className="max-w-full justify-end pb-2">
        <Text size="detail" weight="semibold" tone="accent">
          {action.label}
        </Text>
      </Tap>
    )}
  </View>
);
