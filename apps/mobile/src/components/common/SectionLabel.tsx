import type { ReactNode } from "react";

import { View } from "react-native";

import { Text, type Tone } from "./Text";
import { type TextAction, TextButton } from "./TextButton";

type Props = {
  label: string;
  tone?: Tone;
  leading?: ReactNode;
  action?: TextAction;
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
    {action && <TextButton {...action} className="!items-end pb-2" />}
  </View>
);
