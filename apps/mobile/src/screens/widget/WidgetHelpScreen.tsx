import { View } from "react-native";

import { Card } from "../../components/common/Card";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { StackHeader } from "../../components/common/StackHeader";
import { Text } from "../../components/common/Text";
import { ProBadge } from "../../components/pro/ProBadge";
import { LiveSwitch } from "../../components/widget/LiveSwitch";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { HELP_TOPICS, type HelpTopic } from "./helpTopics";
import { Canvas } from "./pictures/shapes";

function Instructions({ topic: { name, isPro } }: { topic: HelpTopic }) {
  const { t } = useTranslator();
  if (name === "live") return <LiveSwitch />;
  return (
    <View className="gap-2 py-4">
      <View className="flex-row items-center gap-2">
        <Text role="heading" aria-level={2} weight="semibold" className="shrink">
          {t(`widgets.help.${name}.title`)}
        </Text>
        {isPro && <ProBadge />}
      </View>
      {t(`widgets.help.${name}.steps`)
        .split("\n")
        .map((step, index) => (
          <View key={step} className="flex-row gap-2">
            <Text size="detail" weight="semibold" tone="accent" className="min-w-3">
              {index + 1}
            </Text>
            <Text size="detail" tone="muted" className="flex-1">
              {step}
            </Text>
          </View>
        ))}
    </View>
  );
}

export function WidgetHelpScreen() {
  const { widgets } = useCore().ports;
  const { t } = useTranslator();
  return (
    <Screen>
      <StackHeader title={t("widgets.helpTitle")} />
      <ScreenBody>
        {HELP_TOPICS[widgets.system()].map((topic) => (
          <Card key={topic.name}>
            <Canvas>
              <topic.Picture />
            </Canvas>
            <View className="px-4">
              <Instructions topic={topic} />
            </View>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
