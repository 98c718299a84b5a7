import { type ReactNode, createContext, use } from "react";

import { vars } from "nativewind";
import { View } from "react-native";

import palette from "./palette.json";

export type Scheme = keyof typeof palette;
export type ColorToken = keyof typeof palette.light;

const variablesOf = (scheme: Scheme) =>
  vars(
    Object.fromEntries(
      Object.entries(palette[scheme]).map(([token, color]) => [`--${token}`, color]),
    ),
  );
const VARIABLES = { light: variablesOf("light"), dark: variablesOf("dark") };

const SchemeContext = createContext<Scheme>("light");

/** Gives the colour classes below it (`bg-card`, `text-muted`) their values. */
export function Theme({ scheme, children }: { scheme: Scheme; children: ReactNode }) {
  return (
    <SchemeContext value={scheme}>
      <View style={VARIABLES[scheme]} className="flex-1 bg-page">
        {children}
      </View>
    </SchemeContext>
  );
}

export const useScheme = () => use(SchemeContext);

/** For the props that take a colour and no class. */
export const useColors = () => palette[useScheme()];
