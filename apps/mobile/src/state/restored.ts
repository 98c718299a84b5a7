import { create } from "zustand";

/** Set by an import, which on the error screen ends before the app is there to follow it up. */
export const useRestored = create(() => ({ isFresh: false }));
