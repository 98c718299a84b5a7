import type { Network } from "@packages/platform/network";

/** The network port's `request`, made of a `fetch`. */
export const requestOver =
  (send: (url: string, init: RequestInit) => Promise<Response>): Network["request"] =>
  async (url, request) => {
    try {
      const response = await send(url, { ...request, credentials: "omit" });
      return {
        status: response.status,
        text: await response.text(),
        header: (name) => response.headers.get(name),
      };
    } catch {
      return "unreachable";
    }
  };
