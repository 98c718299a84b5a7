import { useCallback } from "react";

import { View, type ViewProps } from "react-native";
import { create } from "zustand";

import { useSize } from "../../hooks/useSize";
import { useWhileVisible } from "../../hooks/useWhileVisible";

export const useFoot = create(() => ({ height: 0 }));

/** Holds the buttons at the bottom of a screen, and keeps the toast off them. */
export function ScreenFoot({ className = "gap-3 px-4 pt-2 pb-4", ...props }: ViewProps) {
  const { size, onLayout } = useSize();
  const height = size?.height ?? 0;
  useWhileVisible(
    useCallback(() => {
      useFoot.setState({ height });
      return () => useFoot.setState({ height: 0 });
    }, [height]),
  );
  return <View onLayout={onLayout} className={className} {...props} />;
}
