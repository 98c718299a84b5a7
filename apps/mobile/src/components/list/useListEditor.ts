import { useState } from "react";

import { createList } from "@packages/core/commands/list/createList";
import { editList } from "@packages/core/commands/list/editList";
import { describeFailure } from "@packages/core/lib/refusal";
import { findListNamed } from "@packages/core/queries/list/listNames";
import { readLists } from "@packages/core/rows/list/listRows";
import type { List } from "@packages/core/rows/list/listTables";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { listNameSchema } from "@packages/domain/list/listSchema";
import { Keyboard } from "react-native";

import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { closeSheet, useUnsavedSheet } from "../../state/sheets";

/** With no `list`, it makes a new one. */
export type ListEditing = { list?: List; onCreated?(listId: string): void };

const unusedColor = (lists: List[] = []): string =>
  Object.values(PRESET_COLORS).find((color) => lists.every((list) => list.colorHex !== color)) ??
  PRESET_COLORS.amber;

export function useListEditor({ list, onCreated }: ListEditing) {
  const { store } = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();
  const [name, setName] = useState(list?.name ?? "");
  const [chosenColor, setColor] = useState(list?.colorHex);
  const [error, setError] = useState<string>();
  const lists = useLiveQuery(readLists);
  const colorHex = chosenColor ?? unusedColor(lists);
  useUnsavedSheet(name !== (list?.name ?? ""));

  async function save() {
    const checked = listNameSchema.safeParse(name);
    if (!checked.success) return setError(describeFailure(checked.error, t));
    const others = lists?.filter(({ id }) => id !== list?.id) ?? [];
    if (checked.data !== list?.name && findListNamed(others, name))
      return setError(t("lists.nameTaken"));
    setColor(colorHex);
    if (list) await store.write((tx) => editList(tx, list.id, { name, colorHex }));
    else {
      const listId = await store.write((tx) => createList(tx, { name, colorHex }));
      onCreated?.(listId);
    }
    Keyboard.dismiss();
    closeSheet();
  }

  return {
    name,
    colorHex,
    error,
    setColor,
    rename(next: string) {
      setName(next);
      setError(undefined);
    },
    save: () => run(save),
  };
}
