import type { Subscribe } from "./subscription";

export type NetworkRequest = {
  method: "GET" | "PUT" | "DELETE";
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
};

export type NetworkReply = { status: number; text: string; header(name: string): string | null };

export type Network = {
  /** The share server's origin, or null in a build without one. */
  serverUrl: string | null;
  /** A request that fails or is aborted before its whole reply has arrived is "unreachable". */
  request(url: string, request: NetworkRequest): Promise<NetworkReply | "unreachable">;
  /** The phone has joined a network. */
  onConnected: Subscribe;
};
