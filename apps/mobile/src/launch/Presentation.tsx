import { type ReactNode, useEffect, useMemo, useState } from "react";

import type { Language } from "@packages/domain/text/languages";
import { i18n } from "@packages/i18n/translate";
import { createTranslator } from "@packages/i18n/translator";
import type { Ports } from "@packages/platform/ports";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { colorScheme } from "nativewind";
import { useColorScheme } from "react-native";

import { useStable } from "../hooks/useStable";
import { TranslatorContext } from "../hooks/useTranslator";
import { type Scheme, Theme } from "../theme/Theme";

type Props = {
  ports: Ports;
  appearance: Scheme | "system";
  language: Language | "system";
  children: ReactNode;
};

/** Colours and language. It needs no database, so the crash screen has them too. */
export function Presentation({ ports, appearance, language, children }: Props) {
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;
  const [latestRegion, setRegion] = useState(ports.region);
  const region = useStable(latestRegion);
  const translator = useMemo(() => createTranslator(region, language), [region, language]);

  useEffect(() => ports.lifecycle.onForegroundChange(() => setRegion(ports.region())), [ports]);
  useEffect(() => void i18n.changeLanguage(translator.language), [translator.language]);
  // The keyboard and the system's own sheets follow this.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  useEffect(() => hideSplash(), []);

  return (
    <TranslatorContext value={translator}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <Theme scheme={scheme}>{children}</Theme>
    </TranslatorContext>
  );
}
