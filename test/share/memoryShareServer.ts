import { createApp } from "../../apps/backend/app";
import { createShareUsecase } from "../../apps/backend/feature/share/shareUsecase";
import { createMemoryRepository } from "../../dev/share/memoryShareRepository";

const CONNECTION = { incoming: { socket: { remoteAddress: "127.0.0.1" } } };
const JSON_HEADERS = { Accept: "application/json", "Content-Type": "application/json" };

/** The real routes with no socket, for a fake network to route to, and a recipient's use of them. */
export function createMemoryShareServer(repository = createMemoryRepository(), now = Date.now) {
  const limits = { RATE_LIMIT_PER_MINUTE: 1_000_000, TRUSTED_PROXIES: [] };
  const app = createApp(createShareUsecase(repository, now), limits);
  const ask = async (path: string, init?: RequestInit) =>
    app.request(`/lists/${path}`, { headers: JSON_HEADERS, ...init }, CONNECTION);

  return {
    repository,
    answer: async (request: Request) => app.fetch(request, CONNECTION),
    view: async (shareId: string) => (await ask(shareId)).json(),
    async tick(shareId: string, itemId: string, tickId = crypto.randomUUID(), done = true) {
      const body = JSON.stringify({ v: 1, itemId, tickId, done });
      return (await ask(`${shareId}/ticks`, { method: "POST", body })).status;
    },
  };
}
