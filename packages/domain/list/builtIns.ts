/** The same on every phone, so a backup's Inbox is the Inbox. */
export const INBOX_ID = "00000000-0000-4000-8000-000000000001";

export const TASK_ORDERS = ["manual", "due"] as const;

export const PRESET_COLORS = {
  amber: "#f59e0b",
  green: "#16a34a",
  blue: "#2563eb",
  violet: "#7c3aed",
  rose: "#e11d48",
  stone: "#78716c",
} as const;

export const isPresetColor = (colorHex: string): boolean =>
  Object.values<string>(PRESET_COLORS).includes(colorHex);
