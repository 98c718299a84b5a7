import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";

import type { Limits } from "./config";
import { answerError } from "./feature/share/shareAnswer";
import { createShareRoute } from "./feature/share/shareRoute";
import type { ShareUsecase } from "./feature/share/shareUsecase";
import { logFailure } from "./lib/logFailure";
import { isShareError, shareError } from "./lib/shareError";

export const createApp = (shares: ShareUsecase, limits: Limits) =>
  new Hono({ strict: false })
    .get("/health", async (c) => {
      await shares.checkHealth();
      return c.json({ v: 1, status: "ok" }, 200, { "Cache-Control": "no-store" });
    })
    .route("/lists", createShareRoute(shares, limits))
    .notFound((c) => answerError(c, shareError("unknown_list")))
    .onError((error, c) => {
      if (isShareError(error)) return answerError(c, error);
      // Hono throws for a body that doesn't parse, and Node for one that was broken off.
      if (error instanceof HTTPException || c.req.raw.signal.aborted)
        return answerError(c, shareError("malformed"));
      logFailure("A request", error);
      return answerError(c, shareError("internal"));
    });
