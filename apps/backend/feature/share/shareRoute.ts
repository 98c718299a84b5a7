import { type Context, Hono, type MiddlewareHandler } from "hono";

import { zValidator } from "@hono/zod-validator";
import { isShareId, listPath, secretHashOf, shareIdOf } from "@packages/domain/share/shareIdentity";
import { publicationSchema, tickRequestSchema } from "@packages/domain/share/shareProtocol";

import type { Limits } from "../../config";
import { shareError } from "../../lib/shareError";
import { createClientLimits } from "../../middleware/clientLimits";
import { createUploadLimit } from "../../middleware/uploadLimit";
import { answerRead } from "./answerRead";
import { tickFormSchema } from "./page/tickForm";
import { answer } from "./shareAnswer";
import type { Owner, ShareUsecase } from "./shareUsecase";
import { viewOf } from "./shareViews";

const KIB = 1024;

function refuseMalformed({ success }: { success: boolean }): void {
  if (!success) throw shareError("malformed");
}

function shareIdIn(c: Context): string {
  const shareId = c.req.param("shareId") ?? "";
  if (!isShareId(shareId)) throw shareError("unknown_list");
  return shareId;
}

function ownerIn(c: Context): Owner {
  const shareId = shareIdIn(c);
  const [, secret] = c.req.header("Authorization")?.match(/^Bearer +(\S+)$/i) ?? [];
  if (!secret) throw shareError("no_secret");
  if (shareIdOf(secret) !== shareId) throw shareError("wrong_secret");
  return { shareId, secretHash: secretHashOf(secret) };
}

const owned: MiddlewareHandler<{ Variables: { owner: Owner } }> = (c, next) => {
  c.set("owner", ownerIn(c));
  return next();
};

export function createShareRoute(shares: ShareUsecase, limits: Limits) {
  const clients = createClientLimits(limits);
  const bodyAtMost = createUploadLimit(clients);

  const limited: MiddlewareHandler = (c, next) => {
    clients.countWrite(c);
    return next();
  };

  /** The page without its script. The redirect names the tick, so that it can be taken back. */
  const tickByForm: MiddlewareHandler = async (c, next) => {
    if (!c.req.header("Content-Type")?.startsWith("application/x-www-form-urlencoded"))
      return next();
    const { data: tick } = tickFormSchema.safeParse(await c.req.parseBody());
    if (!tick) throw shareError("malformed");
    await shares.tick(clients.senderOf(c), shareIdIn(c), tick);
    const query = tick.done ? `?itemId=${tick.itemId}&tickId=${tick.tickId}` : "";
    return c.redirect(listPath(shareIdIn(c)) + query, 303);
  };

  return new Hono()
    .get("/:shareId", (c) => {
      clients.countReads(c);
      const owner = /^Bearer/i.test(c.req.header("Authorization") ?? "") ? ownerIn(c) : undefined;
      return answerRead(c, shares, { clients, shareId: shareIdIn(c), owner });
    })
    .put(
      "/:shareId",
      limited,
      owned,
      bodyAtMost(KIB * KIB),
      zValidator("json", publicationSchema, refuseMalformed),
      async (c) => {
        const list = await shares.publish(clients.senderOf(c), c.var.owner, c.req.valid("json"));
        return answer(c, viewOf(shareIdIn(c), list, "owner"));
      },
    )
    .post(
      "/:shareId/ticks",
      limited,
      bodyAtMost(KIB),
      tickByForm,
      zValidator("json", tickRequestSchema, refuseMalformed),
      async (c) => {
        const list = await shares.tick(clients.senderOf(c), shareIdIn(c), c.req.valid("json"));
        return answer(c, viewOf(shareIdIn(c), list, "public"));
      },
    )
    .delete("/:shareId", limited, owned, async (c) => {
      await shares.revoke(clients.senderOf(c), c.var.owner);
      return c.body(null, 204);
    });
}
