import { findStartBlocks } from "@packages/domain/split/splitBlocks";
import { atOnce } from "@packages/domain/time/pausable";

/** The blocks that Split starts with, without the pauses. */
export const startBlocks = (...input: Parameters<typeof findStartBlocks>) =>
  atOnce(findStartBlocks(...input));
