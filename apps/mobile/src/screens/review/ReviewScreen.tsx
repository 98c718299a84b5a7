import { useState } from "react";

import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";

import { IconButton } from "../../components/common/IconButton";
import { Screen } from "../../components/common/Screen";
import { Segments } from "../../components/common/Segments";
import { TabHeader } from "../../components/common/TabHeader";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { openSheet } from "../../state/sheets";
import { Archive } from "./Archive";
import { useWeek } from "./useWeek";
import { WeekPictureSheet } from "./WeekPictureSheet";
import { WeekReview } from "./WeekReview";

export function ReviewScreen() {
  const { t } = useTranslator();
  const [page, setPage] = useState<"week" | "archive">("week");
  const { week, ...paging } = useWeek();
  return (
    <Screen>
      <TabHeader title={t("tabs.Review")}>
        {page === "archive" ? (
          <IconButton
            icon={Trash}
            label={t("review.deleted")}
            onPress={() => openScreen("RecentlyDeleted")}
          />
        ) : (
          <IconButton
            icon={Share}
            label={t("review.shareWeek")}
            disabled={!week?.count}
            onPress={() => week && openSheet(<WeekPictureSheet week={week} />)}
          />
        )}
      </TabHeader>
      <Segments
        areTabs
        label={t("tabs.Review")}
        options={["week", "archive"]}
        describe={(option) => t(`review.${option}`)}
        className="mx-4 mb-3"
        value={page}
        onChange={setPage}
      />
      {page === "archive" ? <Archive /> : week && <WeekReview week={week} {...paging} />}
    </Screen>
  );
}
