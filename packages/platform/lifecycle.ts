import type { Subscribe } from "./subscription";

export type Lifecycle = {
  isForeground(): boolean;
  onForegroundChange: Subscribe<boolean>;
};
