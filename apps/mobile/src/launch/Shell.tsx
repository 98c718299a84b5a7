import { type ReactNode, useState } from "react";

import { appearanceSetting, languageSetting } from "@packages/core/rows/settings/displaySettings";
import { KeyboardAvoidingView, View } from "react-native";

import { SheetHost } from "../components/common/SheetHost";
import { ToastHost } from "../components/common/ToastHost";
import { useCore } from "../hooks/useCore";
import { useSetting } from "../hooks/useSetting";
import { Navigation } from "../navigators/Navigation";
import { useHasOpenSheet } from "../state/sheets";
import { Listeners } from "./Listeners";
import { Presentation } from "./Presentation";

function BehindSheets({ children }: { children: ReactNode }) {
  // A collapsable view gets a native view only while hidden, so each sheet would re-attach all screens.
  return (
    <View collapsable={false} className="flex-1" aria-hidden={useHasOpenSheet()}>
      {children}
    </View>
  );
}

export function Shell() {
  const { ports } = useCore();
  const [appearance] = useSetting(appearanceSetting);
  const [language] = useSetting(languageSetting);
  const [canNavigate, setCanNavigate] = useState(false);

  if (!appearance || !language) return null;
  return (
    <Presentation ports={ports} appearance={appearance} language={language}>
      {/* Screens, sheets and the toast all make room for the keyboard here, once. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1 overflow-hidden web:overflow-clip">
          <BehindSheets>
            <Navigation onReady={setCanNavigate} />
          </BehindSheets>
          <SheetHost />
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
      {canNavigate && <Listeners />}
    </Presentation>
  );
}
