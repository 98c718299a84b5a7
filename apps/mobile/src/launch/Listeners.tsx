import { useEffect } from "react";

import { i18n } from "@packages/i18n/translate";

import { useIncoming } from "../components/incoming/useIncoming";
import { useRestoredPlaces } from "../components/place/useRestoredPlaces";
import { useNotificationPermission } from "../components/reminder/useNotificationPermission";
import { useNotificationResponses } from "../components/reminder/useNotificationResponses";
import { useSyncQuestions } from "../components/sync/useSyncQuestions";
import { useCore } from "../hooks/useCore";
import { showBackgroundFailure } from "../state/failures";

// Long enough for Today to be read and drawn before other work competes with it.
const HEAD_START_MS = 600;

/** What the open app answers to on every screen. It mounts once navigation is ready. */
export function Listeners() {
  const { ports, runner } = useCore();

  useEffect(
    () =>
      runner.onFailure(({ name, error }) =>
        showBackgroundFailure(error, i18n.t(`launch.${name}Failed`)),
      ),
    [runner],
  );
  useEffect(() => ports.clock.after(HEAD_START_MS, runner.start), [ports, runner]);

  useNotificationPermission();
  useNotificationResponses();
  useRestoredPlaces();
  useIncoming();
  useSyncQuestions();
  return null;
}
