import { describeFailure, isDiskFull, isRefusal } from "@packages/core/lib/refusal";
import type { Ports } from "@packages/platform/ports";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView } from "react-native";

import { Button } from "../components/common/Button";
import { EmptyState } from "../components/common/EmptyState";
import { Screen } from "../components/common/Screen";
import { useTranslator } from "../hooks/useTranslator";
import { Presentation } from "./Presentation";
import { RescueBackup } from "./RescueBackup";

type Props = { ports: Ports; error: unknown; onRetry(): void };

function Explanation({ ports, error, onRetry }: Props) {
  const { t } = useTranslator();
  const hasKnownCause = isRefusal(error) || isDiskFull(error);
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow justify-center">
        <EmptyState
          icon={TriangleAlert}
          title={t("launch.failedTitle")}
          body={hasKnownCause ? describeFailure(error, t) : t("launch.failedBody")}
        >
          <Button label={t("common.retry")} onPress={onRetry} />
          <RescueBackup ports={ports} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

export const CrashScreen = (props: Props) => (
  <Presentation ports={props.ports} appearance="system" language="system">
    <Explanation {...props} />
  </Presentation>
);
