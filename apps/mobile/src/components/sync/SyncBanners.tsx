import { readStandstills } from "@packages/core/queries/sync/syncQueries";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { Banner } from "../common/Banner";
import { QuestionBanner } from "./QuestionBanner";

/** For Today: a question that waits, and each sync that has stopped by itself. */
export function SyncBanners() {
  const { t } = useTranslator();
  return (
    <>
      <QuestionBanner className="mt-2" />
      {useLiveQuery(readStandstills)?.map(({ kind, problem }) => (
        <Banner
          key={kind}
          icon={TriangleAlert}
          message={t(`sync.${kind}.stopped.${problem}`)}
          action={{ label: t("sync.openSettings"), onPress: () => openScreen("SyncSettings") }}
          className="mt-2"
        />
      ))}
    </>
  );
}
