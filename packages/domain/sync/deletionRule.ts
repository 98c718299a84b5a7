import { type Link, ownerOf } from "./link";

/** More deletions than this at once always ask. */
export const UNASKED_MAX = 5;

/** A yes counts for its direction, and either for the app's items or for the user's own. */
export const CONFIRMATIONS = {
  itemDeleted: { app: "mayDeleteTasks", user: "mayDeleteImportedTasks" },
  taskDeleted: { app: "mayDeleteItems", user: "mayDeleteUsersItems" },
} as const;

export type Question = keyof typeof CONFIRMATIONS;

/** What is deleted while sync stands still was not meant for the other side, so it asks again. */
export const ASK_AGAIN = {
  mayDeleteTasks: false,
  mayDeleteImportedTasks: false,
  mayDeleteItems: false,
  mayDeleteUsersItems: false,
};

export type Confirmed = Partial<typeof ASK_AGAIN>;

export const mayGoUnasked = (
  confirmed: Confirmed,
  question: Question,
  link: Link,
  atOnce: number,
) => confirmed[CONFIRMATIONS[question][ownerOf(link)]] === true && atOnce <= UNASKED_MAX;
