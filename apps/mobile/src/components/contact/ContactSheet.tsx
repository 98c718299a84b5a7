import { type Contact, urlOf } from "@packages/domain/contact/contact";
import Copy from "lucide-react-native/icons/copy";
import Globe from "lucide-react-native/icons/globe";
import Mail from "lucide-react-native/icons/mail";
import MapPin from "lucide-react-native/icons/map-pin";
import Phone from "lucide-react-native/icons/phone";
import { Linking, Platform } from "react-native";

import { useCopy } from "../../hooks/useCopy";
import { useTranslator } from "../../hooks/useTranslator";
import { closeAnd, closeSheet } from "../../state/sheets";
import { showToast } from "../../state/toast";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";

export const CONTACT_ICONS = { phone: Phone, address: MapPin, web: Globe, mail: Mail };

/** Shows all of a number or an address before anything is opened, since it may be misread. */
export function ContactSheet({ contact }: { contact: Contact }) {
  const { t } = useTranslator();
  const copy = useCopy();
  const { kind, text } = contact;

  const open = () =>
    Linking.openURL(urlOf(contact, Platform.OS === "ios" ? "apple" : "android")).then(
      closeSheet,
      () => showToast({ message: t("contact.noApp"), isFailure: true }),
    );
  const copyAndClose = closeAnd(() => copy(text));

  return (
    <Sheet title={t(`contact.kind.${kind}`)}>
      <Text selectable size="heading">
        {text}
      </Text>
      <SheetButtons
        icon={CONTACT_ICONS[kind]}
        label={t(`contact.open.${kind}`)}
        onPress={open}
        cancel={{ icon: Copy, label: t("common.copy"), onPress: copyAndClose }}
      />
    </Sheet>
  );
}
