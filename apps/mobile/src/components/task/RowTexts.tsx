import { type ComponentProps, createContext, memo, use } from "react";

import type { Match } from "@packages/core/queries/search/describeMatches";
import { dequal } from "dequal";
import { View } from "react-native";

import { Text } from "../common/Text";
import { ExcerptLine } from "./ExcerptLine";
import { HighlightedText } from "./HighlightedText";
import { TaskFacts } from "./TaskFacts";

/** Not a prop, so that a keystroke draws a row's texts again and leaves its buttons and gestures. */
export const RowMatch = createContext<Match | undefined>(undefined);

const Title = memo(function Title({ text, pieces }: { text: string; pieces?: Match["title"] }) {
  return (
    <Text weight="medium" numberOfLines={2}>
      {pieces ? <HighlightedText pieces={pieces} /> : text}
    </Text>
  );
}, dequal);

/** A row's title, its facts, and where else a search found its words. */
export function RowTexts(props: ComponentProps<typeof TaskFacts>) {
  const match = use(RowMatch);
  return (
    <View className="flex-1">
      <Title text={props.task.title} pieces={match?.title} />
      <TaskFacts {...props} />
      {match?.excerpts.map((excerpt, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: the next letter changes a line, and keeps its views
        <ExcerptLine key={index} excerpt={excerpt} />
      ))}
    </View>
  );
}
