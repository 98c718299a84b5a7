import "../../global.css";

import type { Ports } from "@packages/platform/ports";
import { preventAutoHideAsync } from "expo-splash-screen";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { CrashScreen } from "./CrashScreen";
import { Launch } from "./Launch";

void preventAutoHideAsync();

export function App({ ports }: { ports: Ports }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary
          fallbackRender={({ error, resetErrorBoundary }) => (
            <CrashScreen ports={ports} error={error} onRetry={resetErrorBoundary} />
          )}
        >
          <Launch ports={ports} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
