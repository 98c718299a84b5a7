import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { beforeEach, expect, it, vi } from "vitest";

import { createPermissions } from "./permissions";

vi.mock("expo-audio", () => ({}));
vi.mock("expo-calendar", () => ({}));
vi.mock("expo-camera", () => ({}));
vi.mock("expo-linking", () => ({}));
vi.mock("expo-notifications", () => ({}));
vi.mock("expo-speech-recognition", () => ({}));
vi.mock("react-native", () => ({ Platform: { select: () => undefined } }));

// A phone that allows location "always".
vi.mock("expo-location", () => {
  const allow = async () => ({ granted: true, status: "granted" });
  return {
    getForegroundPermissionsAsync: vi.fn(),
    requestForegroundPermissionsAsync: vi.fn(allow),
    getBackgroundPermissionsAsync: allow,
    requestBackgroundPermissionsAsync: allow,
  };
});

beforeEach(() => void vi.clearAllMocks());

it.each([{ ios: { accuracy: "reduced" } }, { android: { accuracy: "coarse" } }])(
  "approximate location is not enough for places: %j",
  async (details) => {
    getForegroundPermissionsAsync.mockResolvedValue(details);
    expect(await createPermissions().status("location")).toBe("denied");
    expect(await createPermissions().request("location")).toBe("denied");
  },
);

it.each([{ ios: { accuracy: "full" } }, { android: { accuracy: "fine" } }])(
  "what is granted is not asked for again: %j",
  async (details) => {
    getForegroundPermissionsAsync.mockResolvedValue(details);
    expect(await createPermissions().request("location")).toBe("granted");
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);
