import { useCallback } from "react";

import { create } from "zustand";

import { useWhileVisible } from "../../hooks/useWhileVisible";

export const useExtraLift = create(() => ({ points: 0 }));

/** Raises the toast while a screen with more than one row of buttons shows. */
export const useToastLift = (points: number) =>
  useWhileVisible(
    useCallback(() => {
      useExtraLift.setState({ points });
      return () => useExtraLift.setState({ points: 0 });
    }, [points]),
  );
