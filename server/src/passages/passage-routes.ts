import type { ServerContext } from "../context";
import { withUserLock } from "../db/user-lock";
import { startGeneration } from "../generation/start-generation";
import type { Worker } from "../generation/worker";
import { HttpError } from "../http/http-error";
import { joinJsonArray, wrapJsonField } from "../http/json-text";
import type { Router } from "../http/router";
import { createPassage } from "./create-passage";
import { deletePassage } from "./delete-passage";
import { editSource } from "./edit-source";
import { createPassageLoader } from "./passage-loader";
import { toPassageSummary } from "./passage-responses";
import { getOwnedPassage, recordMutation, revisePassage } from "./passage-rows";

export function addPassageRoutes(router: Router, context: ServerContext, worker: Worker): void {
  const { database, jobQueue } = context;
  const loadPassages = createPassageLoader(database);

  router.addRoute("createPassage", async ({ user, body }) => {
    const passage = await createPassage(context, user.id, body);
    if (passage.status === "generating") worker.pollNow();
    return toPassageSummary(passage);
  });

  router.addRoute("generatePassage", async ({ user, params }) => {
    const started = await withUserLock(database, user.id, async (transaction, lockedUser) => {
      const passage = await getOwnedPassage(transaction, user.id, params.id);
      if (passage.status === "generating") return passage;
      return startGeneration(transaction, jobQueue, lockedUser, passage);
    });
    worker.pollNow();
    return toPassageSummary(started);
  });

  router.addRoute("getPassage", async ({ user, params }) => {
    const [passage] = await loadPassages(user.id, [params.id]);
    if (!passage) throw new HttpError("not_found");
    return passage;
  });

  router.addRoute("getPassageBatch", async ({ user, body }) =>
    wrapJsonField("passages", joinJsonArray(await loadPassages(user.id, body.ids))),
  );

  router.addRoute("updatePassage", ({ user, params, body: { mutationId, ...changes } }) =>
    withUserLock(database, user.id, async (transaction) => {
      const passage = await getOwnedPassage(transaction, user.id, params.id);
      const isNew = await recordMutation(transaction, passage.id, mutationId);
      return toPassageSummary(isNew ? await revisePassage(transaction, passage, changes) : passage);
    }),
  );

  router.addRoute("editSource", async ({ user, params, body }) => {
    const { passage, conflictDraft } = await editSource(context, user.id, params.id, body);
    if (passage.status === "generating") worker.pollNow();
    return {
      passage: toPassageSummary(passage),
      conflictDraft: conflictDraft ? toPassageSummary(conflictDraft) : null,
    };
  });

  router.addRoute("deletePassage", async ({ user, params }) => {
    await deletePassage(context, user.id, params.id);
    return {};
  });
}
