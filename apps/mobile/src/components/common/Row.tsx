import type { ReactElement, ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { type PressableProps, View } from "react-native";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Tap } from "./Tap";
import { Text, type Tone } from "./Text";

export type RowProps = Omit<PressableProps, "children" | "className"> & {
  label: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** A second line under the label. */
  detail?: string;
  value?: string | ReactElement;
  valueTone?: Tone;
  isDestructive?: boolean;
  /** Shown after the value. */
  children?: ReactNode;
};

const LAYOUT = "flex-row items-center gap-3 border-line border-t py-3.5";

/** One line of a `RowCard`, or of `Rows` in a sheet. */
export function Row({
  label,
  icon,
  leading,
  detail,
  value,
  valueTone = "muted",
  isDestructive,
  children,
  ...props
}: RowProps) {
  const content = (
    <>
      {icon && <Icon as={icon} tone={isDestructive ? "danger" : "muted"} />}
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone={isDestructive ? "danger" : "ink"} className="max-w-full">
          {label}
        </Text>
        {value && typeof value === "string" ? (
          <Text tone={valueTone} className="max-w-full">
            {value}
          </Text>
        ) : (
          value || null
        )}
        {detail ? (
          <Text size="detail" tone="muted" className="w-full">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
  return props.onPress ? (
    <Tap className={LAYOUT} {...props}>
      {content}
    </Tap>
  ) : (
    <View className={LAYOUT}>{content}</View>
  );
}

/** Every row draws a line above itself; this hides the first, whichever row that is. */
export const Rows = ({ children }: { children: ReactNode }) => (
  <View className="overflow-hidden">
    <View className="-mt-px">{children}</View>
  </View>
);

export const RowCard = ({ children }: { children: ReactNode }) => (
  <Card className="px-4">
    <Rows>{children}</Rows>
  </Card>
);
