import Constants from "expo-constants";
import Archive from "lucide-react-native/icons/archive";
import AudioLines from "lucide-react-native/icons/audio-lines";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import MapPin from "lucide-react-native/icons/map-pin";
import ScanText from "lucide-react-native/icons/scan-text";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Smartphone from "lucide-react-native/icons/smartphone";
import UserX from "lucide-react-native/icons/user-x";
import Watch from "lucide-react-native/icons/watch";
import { Linking, View } from "react-native";

import { EmptyState } from "../../components/common/EmptyState";
import { Icon } from "../../components/common/Icon";
import { Row, RowCard } from "../../components/common/Row";
import { Screen } from "../../components/common/Screen";
import { ScreenBody } from "../../components/common/ScreenBody";
import { SectionLabel } from "../../components/common/SectionLabel";
import { StackHeader } from "../../components/common/StackHeader";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";

const SECTIONS = [
  {
    heading: "stays",
    facts: [
      ["account", UserX],
      ["photos", ScanText],
      ["memos", AudioLines],
      ["places", MapPin],
    ],
  },
  {
    heading: "leaves",
    facts: [
      ["link", Link],
      ["exports", Archive],
      ["sync", CalendarSync],
      ["watch", Watch],
      ["purchase", ShoppingBag],
      ["phoneBackup", Smartphone],
    ],
  },
] as const;

export function AboutScreen() {
  const { t } = useTranslator();
  const policyUrl: string | undefined = Constants.expoConfig?.extra?.privacyPolicyUrl;
  return (
    <Screen>
      <StackHeader title={t("settings.about.title")} />
      <ScreenBody>
        <View className="-my-5">
          <EmptyState
            title="Shuttertick"
            body={t("settings.about.version", { version: Constants.expoConfig?.version })}
          />
        </View>
        {policyUrl ? (
          <RowCard>
            <Row
              role="link"
              icon={ShieldCheck}
              label={t("settings.about.policy")}
              onPress={() => attempt(() => Linking.openURL(policyUrl))}
            >
              <Icon as={ExternalLink} tone="muted" />
            </Row>
          </RowCard>
        ) : null}
        {SECTIONS.map(({ heading, facts }) => (
          <View key={heading}>
            <SectionLabel label={t(`settings.about.${heading}`)} />
            <RowCard>
              {facts.map(([fact, icon]) => (
                <Row
                  key={fact}
                  icon={icon}
                  label={t(`settings.about.${fact}`)}
                  detail={t(`settings.about.${fact}Body`)}
                />
              ))}
            </RowCard>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}
