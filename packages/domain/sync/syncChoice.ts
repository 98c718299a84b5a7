import { z } from "zod";

import type { Link } from "./link";

export const syncChoiceSchema = z.object({
  isOn: z.boolean(),
  /** The collections whose items become tasks. */
  readIds: z.array(z.string()),
  /** The collection that tasks are written to. */
  writeId: z.string().nullable(),
});

export type SyncChoice = z.infer<typeof syncChoiceSchema>;

export const chosenIds = ({ readIds, writeId }: SyncChoice): string[] => [
  ...new Set(writeId ? [...readIds, writeId] : readIds),
];

export const isChosen = ({ readIds, writeId }: SyncChoice, collectionId: string): boolean =>
  collectionId === writeId || readIds.includes(collectionId);

/** Whether Settings let the app change this item. With nowhere to write, its own tasks stay private. */
export const mayChange = (choice: SyncChoice, link: Pick<Link, "origin" | "collectionId">) =>
  isChosen(choice, link.collectionId) && (link.origin === "system" || choice.writeId !== null);
