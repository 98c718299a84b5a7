import type { ReactNode } from "react";

import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Logo } from "./Logo";
import { Text } from "./Text";

type Props = { icon?: LucideIcon; title: string; body?: string; children?: ReactNode };

/** Says why there is nothing here; its children are the way forward. With no icon, it shows the logo. */
export const EmptyState = ({ icon, title, body, children }: Props) => (
  <View className="items-center gap-3 px-6 py-8">
    {icon ? (
      <View className="h-18 w-18 items-center justify-center rounded-xl bg-wash">
        <Icon as={icon} tone="accent" size={32} />
      </View>
    ) : (
      <Logo size={84} />
    )}
    <Text
      role="heading"
      aria-level={2}
      size="heading"
      weight="semibold"
      className="mt-2 max-w-full text-center"
    >
      {title}
    </Text>
    {body ? (
      <Text tone="muted" className="mb-2 w-full max-w-80 text-center">
        {body}
      </Text>
    ) : null}
    {children}
  </View>
);
