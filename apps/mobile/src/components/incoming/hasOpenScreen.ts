import { type StackRoutes, navigationRef } from "../../navigation/routes";

/** Whether one of these is in the stack, on top or covered. */
export const hasOpenScreen = (...names: (keyof StackRoutes)[]): boolean =>
  names.some((name) => navigationRef.getRootState()?.routes.some((route) => route.name === name));
