import type { ReactNode } from "react";

import { View } from "react-native";

import { Text } from "./Text";

type Props = { title: string; subtitle?: string; children?: ReactNode };

/** A tab's large title, with its buttons on the right: beside it or, where both don't fit, above it. */
export const TabHeader = ({ title, subtitle, children }: Props) => (
  <View className="pt-4 pr-2 pb-2 pl-5">
    <View className="flex-row flex-wrap-reverse items-center justify-between">
      <Text role="heading" size="title" weight="bold" className="max-w-full">
        {title}
      </Text>
      <View className="ml-auto min-h-11 flex-row items-center">{children}</View>
    </View>
    {subtitle ? (
      <Text size="detail" tone="muted" maxFontSizeMultiplier={1.4} className="-mt-0.5">
        {subtitle}
      </Text>
    ) : null}
  </View>
);
