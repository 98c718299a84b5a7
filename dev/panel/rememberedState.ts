import { create } from "zustand";
import { persist } from "zustand/middleware";

/** A stand-in's state. It survives a reload, as a phone's own state survives closing the app. */
export const rememberedState = <State extends object>(name: string, initial: State) =>
  create<State>()(persist(() => initial, { name: `dev:${name}` }));
