import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { type TextAction, TextButton } from "./TextButton";

type Props = {
  icon: LucideIcon;
  message: string;
  action?: TextAction;
  onDismiss?(): void;
  className?: string;
};

export function Banner({ icon, message, action, onDismiss, className = "" }: Props) {
  const { t } = useTranslator();
  return (
    <View className={`flex-row items-start rounded-md bg-wash ${className}`}>
      <View className={`flex-1 flex-row gap-3 px-3.5 pt-3 ${action ? "" : "pb-3"}`}>
        <Icon as={icon} tone="accent" />
        <View className="flex-1 items-start">
          <Text size="detail" aria-live="polite" className="max-w-full">
            {message}
          </Text>
          {action && <TextButton {...action} className="-mt-1.5 py-3" />}
        </View>
      </View>
      {onDismiss && (
        <IconButton icon={X} tone="muted" label={t("common.dismiss")} onPress={onDismiss} />
      )}
    </View>
  );
}
