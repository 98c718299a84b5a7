import type { Week } from "@packages/core/queries/review/weekQuery";
import Share from "lucide-react-native/icons/share";
import { View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";

import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useSheetRoom } from "../../components/common/useSheetRoom";
import { useTranslator } from "../../hooks/useTranslator";
import { useWeekPicture } from "./useWeekPicture";
import { WeekPoster } from "./WeekPoster";

// Also where they stand one above the other.
const BUTTONS_HEIGHT = 110;

/** Shows the picture first: a week's photos can be private letters. */
export function WeekPictureSheet({ week }: { week: Week }) {
  const { t } = useTranslator();
  const { poster, highlights, isDrawn, isBusy, onPhotoSettled, share } = useWeekPicture(week);
  const maxHeight = useSheetRoom(BUTTONS_HEIGHT);
  return (
    <Sheet title={t("review.shareWeek")}>
      {highlights && (
        <ScrollView tabIndex={0} style={{ maxHeight }}>
          <View className="w-full max-w-96 self-center overflow-hidden rounded-xl">
            <WeekPoster
              ref={poster}
              week={week}
              highlights={highlights}
              onPhotoSettled={onPhotoSettled}
            />
          </View>
        </ScrollView>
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
