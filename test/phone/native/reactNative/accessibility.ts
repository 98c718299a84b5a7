import { ignored, turboModule } from "../../host/define";

const isOff = (answer: (isOn: boolean) => void) => answer(false);

export default [
  turboModule("AccessibilityManager", () => ({
    getCurrentVoiceOverState: isOff,
    getCurrentReduceMotionState: isOff,
    ...ignored("announceForAccessibility", "setAccessibilityFocus"),
  })),
  turboModule("AccessibilityInfo", () => ({
    isTouchExplorationEnabled: isOff,
    isReduceMotionEnabled: isOff,
    ...ignored("announceForAccessibility"),
  })),
];
