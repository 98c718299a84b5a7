import type { ReactNode } from "react";

import { Tap, type TapProps } from "./Tap";
import { Text } from "./Text";

export type TextAction = { label: string; onPress(): void };

/** A small action beside or under what it concerns. `children` follow its label. */
export const TextButton = ({
  label,
  children,
  className = "",
  ...props
}: TextAction & Omit<TapProps, "children"> & { children?: ReactNode }) => (
  <Tap className={`max-w-full flex-row items-center gap-1.5 ${className}`} {...props}>
    <Text size="detail" weight="semibold" tone="accent" className="shrink">
      {label}
    </Text>
    {children}
  </Tap>
);
