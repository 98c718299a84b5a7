import { listPath } from "@packages/domain/share/shareIdentity";
import Link from "lucide-react-native/icons/link";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Pause from "lucide-react-native/icons/pause";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";
import { attempt } from "../../state/failures";
import { closeSheet } from "../../state/sheets";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { SheetButtons } from "../common/SheetButtons";
import { Text } from "../common/Text";
import { LinkField } from "./LinkField";
import { QrCode } from "./QrCode";
import { ShareStatus } from "./ShareStatus";
import { useShareLink } from "./useShareLink";

function LinkState({
  listId,
  link,
  serverUrl,
  share,
  resume,
  dismiss,
  stop,
}: ReturnType<typeof useShareLink> & { listId: string }) {
  const { sharing } = useCore().ports;
  const { t } = useTranslator();
  const stopButton = { variant: "destructive", label: t("share.stop"), onPress: stop } as const;

  if (!serverUrl)
    return (
      <>
        <Banner icon={Link2Off} message={t("share.noServer")} />
        <Button variant="secondary" label={t("common.close")} onPress={closeSheet} />
      </>
    );

  if (!link || link.status === "revoking" || link.status === "revoked") {
    const isRevoked = link?.status === "revoked";
    return (
      <>
        {link ? (
          <Banner icon={Link2Off} message={t(isRevoked ? "share.revoked" : "share.revoking")} />
        ) : (
          <Text>{t("share.intro")}</Text>
        )}
        <SheetButtons
          icon={Link}
          label={t(link ? "share.createAgain" : "share.create")}
          onPress={share}
          cancel={
            isRevoked
              ? { label: t("common.dismiss"), onPress: dismiss }
              : { label: t("common.close") }
          }
        />
      </>
    );
  }

  if (link.status === "paused")
    return (
      <>
        <Banner icon={Pause} message={t("share.paused")} />
        <SheetButtons label={t("share.resume")} onPress={resume} cancel={stopButton} />
      </>
    );

  const url = serverUrl + listPath(link.shareId);
  return (
    <>
      <QrCode text={url} label={t("share.qrCode")} />
      <View className="items-center">
        <ShareStatus listId={listId} />
      </View>
      <LinkField url={url} />
      <SheetButtons
        icon={Share}
        label={t("share.send")}
        onPress={() => attempt(() => sharing.shareText(url))}
        className="grow-[3]"
        cancel={stopButton}
      />
    </>
  );
}

export function ShareLinkSheet({ listId }: { listId: string }) {
  const { t } = useTranslator();
  const shareLink = useShareLink(listId);
  const { name, link } = shareLink;
  return (
    <Sheet
      title={name ? t("share.title", { name }) : t("share.shareList")}
      subtitle={shareLink.serverUrl ? t("share.visible") : undefined}
    >
      {link !== undefined && <LinkState listId={listId} {...shareLink} />}
    </Sheet>
  );
}
