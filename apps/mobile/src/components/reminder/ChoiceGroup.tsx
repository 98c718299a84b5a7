import type { ComponentProps, ReactNode } from "react";

import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { openSheet } from "../../state/sheets";
import { Chips } from "../common/Chip";
import { Text } from "../common/Text";
import { TextButton } from "../common/TextButton";
import { ProBadge } from "../pro/ProBadge";
import { usePro } from "../pro/usePro";
import { SpanSheet } from "./SpanSheet";

type Props = {
  label: string;
  role: "group" | "radiogroup";
  custom: ComponentProps<typeof SpanSheet>;
  children: ReactNode;
};

/** Preset chips under a heading, and beside the heading Pro's way to any other value. */
export function ChoiceGroup({ label, role, custom, children }: Props) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="detail" weight="semibold" tone="muted">
          {label}
        </Text>
        <TextButton
          label={t("reminder.custom")}
          aria-label={t(`reminder.${custom.kind}`)}
          onPress={() => withPro("customise", () => openSheet(<SpanSheet {...custom} />))}
        >
          <ProBadge />
        </TextButton>
      </View>
      <Chips role={role} aria-label={label}>
        {children}
      </Chips>
    </View>
  );
}
