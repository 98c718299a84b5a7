import type { Box } from "@packages/domain/attachment/recognizedLine";
import Plus from "lucide-react-native/icons/plus";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { View } from "react-native";

import { Chip, Chips } from "../../components/common/Chip";
import { TextButton } from "../../components/common/TextButton";
import { PageStrip } from "../../components/page/PageStrip";
import { boxStyle } from "../../components/photo/photoLayout";
import { useTranslator } from "../../hooks/useTranslator";
import { chosenDueCandidate, chosenTitleCandidate } from "./candidates";
import { DraftPhoto } from "./DraftPhoto";
import { ReadingProgress } from "./ReadingProgress";
import type { DraftState } from "./useDraft";
import { useJoinNext } from "./useJoinNext";

const boxesOn = (index: number, found?: { page: number; boxes: Box[] } | null) =>
  found?.page === index ? found.boxes : [];

const highlights = (boxes: Box[], label: string) =>
  boxes.map((box) => (
    <View key={`${box.x} ${box.y}`} role="img" aria-label={label} style={boxStyle(box)}>
      <View className="absolute -inset-0.5 rounded-xs border-2 border-amber bg-highlight" />
    </View>
  ));

/** The pages, with highlights where the title and the date were read. */
export function DraftPages({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { pages, isReading, viewPage, addPage } = state;
  const joinNext = useJoinNext();
  const [first] = pages;
  if (!first) return null;

  const [title, due] = [chosenTitleCandidate(state), chosenDueCandidate(state)];
  const overlayOf = (index: number) => (
    <>
      {highlights(boxesOn(index, title), t("draft.titleSource"))}
      {highlights(boxesOn(index, due), t("draft.dueSource"))}
    </>
  );

  return (
    <>
      <View>
        {pages.length > 1 ? (
          <PageStrip pages={pages} onOpen={viewPage} onAdd={addPage} overlayOf={overlayOf} />
        ) : (
          <>
            <DraftPhoto
              key={first.id}
              page={first}
              boxes={[...boxesOn(0, title), ...boxesOn(0, due)]}
              isReading={isReading}
              onPress={() => viewPage(0)}
            >
              {overlayOf(0)}
            </DraftPhoto>
            <Chips className="absolute right-2 bottom-1 max-w-[95%] justify-end">
              <Chip
                icon={RotateCcw}
                aria-label={t("draft.retake")}
                onPress={() => state.retake(first)}
              />
              <Chip icon={Plus} label={t("page.add")} onPress={addPage} />
            </Chips>
          </>
        )}
        {isReading && <ReadingProgress pages={pages} />}
      </View>
      {joinNext && (
        <TextButton label={t("page.joinNext")} onPress={joinNext} className="-my-3 self-end px-1" />
      )}
    </>
  );
}
