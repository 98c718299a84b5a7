import type { ShareErrorCode } from "@packages/domain/share/shareProtocol";

export type ShareError = Error & { code: ShareErrorCode; retryAfterSeconds?: number };

/** Thrown anywhere below a route, it becomes the protocol's error answer. */
export const shareError = (code: ShareErrorCode, retryAfterSeconds?: number): ShareError =>
  Object.assign(new Error(code), { name: "ShareError", code, retryAfterSeconds });

export const isShareError = (error: unknown): error is ShareError =>
  error instanceof Error && error.name === "ShareError";
