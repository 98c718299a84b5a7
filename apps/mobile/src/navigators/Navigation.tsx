import { memo } from "react";

import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { navigationRef } from "../navigation/routes";
import { useColors, useScheme } from "../theme/Theme";
import { RootStack } from "./RootStack";

export const Navigation = memo(function Navigation({ onReady }: { onReady(isReady: true): void }) {
  const { page, card, ink, line, accent } = useColors();
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === "dark",
    colors: {
      ...DefaultTheme.colors,
      background: page,
      card,
      text: ink,
      border: line,
      primary: accent,
    },
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => onReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
});
