import type { ReactNode } from "react";

import { View } from "react-native";

import { Text } from "./Text";

type Props = {
  title: string;
  subtitle?: string;
  /** The task that the sheet is about. A long title is cut short, to leave the choices in view. */
  subject?: string;
  leading?: ReactNode;
  children: ReactNode;
};

/** The content of a bottom sheet. Show it with `openSheet`. */
export const Sheet = ({ title, subtitle, subject, leading, children }: Props) => (
  <View role="dialog" aria-modal aria-label={title} className="gap-3 px-5 pt-1 pb-5">
    <View className="flex-row items-center gap-3">
      {leading}
      <View className="flex-1">
        <Text role="heading" aria-level={2} size="heading" weight="semibold">
          {title}
        </Text>
        {subtitle || subject ? (
          <Text size="detail" tone="muted" numberOfLines={subject ? 2 : undefined}>
            {subject ?? subtitle}
          </Text>
        ) : null}
      </View>
    </View>
    {children}
  </View>
);
