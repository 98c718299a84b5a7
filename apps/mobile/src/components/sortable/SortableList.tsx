import type { ReactElement } from "react";

import type { FlashListProps } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useReducedMotion } from "react-native-reanimated";

import { LongList } from "../common/LongList";
import { SortingContext } from "./sortingContext";
import { type Sortable, useSorting } from "./useSorting";

const GLIDE = { transitionProperty: "transform", transitionDuration: 140 } as const;

type Props<Item> = Sortable<Item> &
  Omit<FlashListProps<Item>, "data" | "renderItem"> & { renderRow(item: Item): ReactElement };

/**
 * A `LongList` whose rows move by their `DragHandle`. A copy of the row follows the finger above the
 * list, so the list goes on recycling its rows however far the drag scrolls it.
 */
export function SortableList<Item extends { id: string }>({
  data,
  count,
  onMove,
  renderRow,
  ...props
}: Props<Item>) {
  const { list, items, sorting, shiftOf, liftedItem, liftedTop } = useSorting({
    data,
    count,
    onMove,
  });
  const { travel } = sorting;
  const following = useAnimatedStyle(() => ({
    transform: [{ translateY: travel.get() }, { scale: 1.02 }],
  }));
  const isGliding = !useReducedMotion() && liftedItem !== undefined;

  return (
    <SortingContext value={sorting}>
      <View className="flex-1 overflow-hidden">
        <LongList
          ref={list}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <Animated.View
              style={{
                opacity: item === liftedItem ? 0 : 1,
                transform: [{ translateY: shiftOf(index) }],
                ...(isGliding && GLIDE),
              }}
            >
              {renderRow(item)}
            </Animated.View>
          )}
          {...props}
        />
        {liftedItem && (
          <Animated.View aria-hidden style={[styles.lifted, { top: liftedTop }, following]}>
            <View className="absolute inset-0 bottom-2 rounded-lg bg-card shadow-raised" />
            {renderRow(liftedItem)}
          </Animated.View>
        )}
      </View>
    </SortingContext>
  );
}

const styles = StyleSheet.create({
  lifted: { position: "absolute", left: 16, right: 16, pointerEvents: "none" },
});
