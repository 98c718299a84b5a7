import type { Week } from "@packages/core/queries/review/weekQuery";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";

import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useTranslator } from "../../hooks/useTranslator";
import { useWeekPicture } from "./useWeekPicture";
import { WeekPoster } from "./WeekPoster";

/** Shows the picture first: a week's photos can be private letters. */
export function WeekPictureSheet({ week }: { week: Week }) {
  const { t } = useTranslator();
  const { poster, highlights, isDrawn, isBusy, onPhotoSettled, share } = useWeekPicture(week);
  return (
    <Sheet title={t("review.shareWeek")}>
      {highlights && (
        <View className="w-full max-w-96 self-center overflow-hidden rounded-xl">
          <WeekPoster
            ref={poster}
            week={week}
            highlights={highlights}
            onPhotoSettled={onPhotoSettled}
          />
        </View>
      )}
      <SheetButtons
        icon={Share}
        label={t("review.sharePicture")}
        disabled={!isDrawn}
        isBusy={isBusy}
        onPress={share}
        cancel={{ label: t("common.close") }}
      />
    </Sheet>
  );
}
