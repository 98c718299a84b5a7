import type { ReactNode } from "react";

import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";

import { IconButton } from "./IconButton";

type Step = { label: string; disabled?: boolean; onPress(): void };
type Props = { down: Step; up: Step; children: ReactNode };

/** A value between a minus and a plus. */
export const Stepper = ({ down, up, children }: Props) => (
  <View className="max-w-full flex-row items-center justify-center gap-2">
    <IconButton icon={Minus} isRepeatable className="bg-page" {...down} />
    {children}
    <IconButton icon={Plus} isRepeatable className="bg-page" {...up} />
  </View>
);
