import { createTurnQueue } from "@packages/core/store/turnQueue";

/** On iOS the player switches the app's one audio session off as it ends, even under a recording. */
export const audioTurns = createTurnQueue();
