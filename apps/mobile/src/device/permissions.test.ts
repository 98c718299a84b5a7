import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from "expo-location";
import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications";
import { beforeEach, expect, it, vi } from "vitest";

import { createPermissions } from "./permissions";

vi.mock("expo-audio", () => ({}));
vi.mock("expo-calendar", () => ({}));
vi.mock("expo-camera", () => ({}));
vi.mock("expo-linking", () => ({}));
vi.mock("expo-notifications", () => ({
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
}));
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

it("Android 13's notifications are denied only after a refusal", async () => {
  const permissions = createPermissions();
  const answer = { granted: false, status: "denied", canAskAgain: true };
  getPermissionsAsync.mockResolvedValueOnce({ ...answer, canAskAgain: false });
  expect(await permissions.status("notifications")).toBe("denied");

  getPermissionsAsync.mockResolvedValue(answer);
  requestPermissionsAsync.mockResolvedValue(answer);
  expect(await permissions.status("notifications")).toBe("unasked");
  expect(await permissions.request("notifications")).toBe("denied");
  expect(await permissions.status("notifications")).toBe("denied");
});
