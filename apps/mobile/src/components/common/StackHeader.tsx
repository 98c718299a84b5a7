import type { ReactNode } from "react";

import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

type Props = { title?: string; exit?: "back" | "close"; children?: ReactNode };

/** The bar of a screen that was opened on top of another, with its buttons on the right. */
export function StackHeader({ title, exit = "back", children }: Props) {
  const { t } = useTranslator();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center justify-between gap-1 p-2">
      <IconButton
        icon={exit === "back" ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {title}
        </Text>
      ) : null}
      <View className="min-w-11 flex-row items-center">{children}</View>
    </View>
  );
}
