import { shorten } from "@packages/domain/text/shorten";
import ScanText from "lucide-react-native/icons/scan-text";

import { useNow } from "../../hooks/useNow";
import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { useDateOffer } from "./useDateOffer";

type Props = { taskId?: string; className?: string };

/** A date that was read after Save: on that task, or with no `taskId` on any. */
export function DateOfferBanner({ taskId, className }: Props) {
  const { t, formats } = useTranslator();
  const now = useNow();
  const offer = useDateOffer(taskId);
  if (!offer) return null;
  const values = { when: formats.due(offer.due, now.date), title: shorten(offer.title) };
  return (
    <Banner
      icon={ScanText}
      message={t(taskId ? "page.dateFound" : "page.dateFoundFor", values)}
      action={{ label: t("page.useDate"), onPress: offer.accept }}
      onDismiss={offer.decline}
      className={className}
    />
  );
}
