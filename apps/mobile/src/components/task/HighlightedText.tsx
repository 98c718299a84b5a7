import type { Piece } from "@packages/domain/search/highlightMatches";
import { Text as NativeText } from "react-native";

/** Goes inside a `Text`, whose size it takes. */
export const HighlightedText = ({ pieces }: { pieces: Piece[] }) =>
  pieces.map(({ start, text, isMatch }) =>
    isMatch ? (
      <NativeText
        key={start}
        testID="match"
        className="rounded-xs bg-highlight font-semibold text-ink"
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
