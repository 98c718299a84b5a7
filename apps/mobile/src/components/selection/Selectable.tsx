import { type ReactNode, useCallback, useId } from "react";

import { View } from "react-native";

import { takeOverBackButton } from "../../device/backButton";
import { SelectableScreenId } from "../../hooks/useRowSelection";
import { useWhileVisible } from "../../hooks/useWhileVisible";
import { endSelection, useSelection } from "../../state/selection";
import { SelectionBar } from "./SelectionBar";
import { type ReadAll, SelectionHeader } from "./SelectionHeader";

type Props = {
  /** What stands above the list. It makes way while tasks are selected, and keeps what was typed. */
  header: ReactNode;
  readAll: ReadAll;
  areDeleted?: boolean;
  children: ReactNode;
};

/** Lets the task rows in it be selected, by a long press or a `SelectButton`. */
export function Selectable({ header, readAll, areDeleted, children }: Props) {
  const screenId = useId();
  const isSelecting = useSelection((selection) => selection.screenId === screenId);

  useWhileVisible(
    useCallback(() => {
      if (!isSelecting) return;
      const releaseBackButton = takeOverBackButton(endSelection);
      return () => {
        releaseBackButton();
        endSelection();
      };
    }, [isSelecting]),
  );

  return (
    <SelectableScreenId value={screenId}>
      {isSelecting && <SelectionHeader readAll={readAll} />}
      <View collapsable={false} style={{ display: isSelecting ? "none" : "flex" }}>
        {header}
      </View>
      {children}
      {isSelecting && <SelectionBar areDeleted={areDeleted} />}
    </SelectableScreenId>
  );
}
