import type { ComponentProps, ReactNode } from "react";

import { View } from "react-native";

import { useWording } from "../../hooks/useWording";
import { Chips } from "../common/Chip";
import { openSheet } from "../common/sheets";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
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
  const { t } = useWording();
  const { withPro } = usePro();
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text size="detail" weight="semibold" tone="muted">
          {label}
        </Text>
        <Tap
          aria-label={t(`reminder.${custom.kind}`)}
          onPress={() => withPro("customise", () => openSheet(<SpanSheet {...custom} />))}
          className="flex-row items-center gap-1.5"
        >
          <Text size="detail" weight="semibold" tone="accent">
            {t("reminder.custom")}
          </Text>
          <ProBadge />
        </Tap>
      </View>
      <Chips role={role} aria-label={label}>
        {children}
      </Chips>
    </View>
  );
}
