import { ROUTES } from "@chiosa/contract";
import { HttpError } from "@chiosa/server/http/http-error";
import type { Model } from "@chiosa/server/model/model";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { createStandInModel } from "../model/stand-in-model";
import { serverSwitchesSchema, type ServerSwitches } from "./switches";

function isGenerationRequest({ method, routeOptions, body }: FastifyRequest): boolean {
  if (method !== "POST") return false;
  if (routeOptions.url === ROUTES.generatePassage.path) return true;
  return (
    routeOptions.url === ROUTES.createPassage.path && ROUTES.createPassage.body.parse(body).generate
  );
}

export function addSwitchRoutes(app: FastifyInstance, switches: ServerSwitches): void {
  app.get("/dev/switches", { schema: { hide: true } }, () => switches);
  app.put(
    "/dev/switches",
    { schema: { hide: true, body: serverSwitchesSchema.partial() } },
    (request) => Object.assign(switches, request.body),
  );

  app.addHook("preHandler", (request, _reply, done) => {
    if (switches.unauthorized && request.headers.authorization) done(new HttpError("unauthorized"));
    else if (switches.quotaExceeded && isGenerationRequest(request))
      done(new HttpError("quota_exceeded"));
    else done();
  });
}

/**
 * While a fault is switched on, the stand-in answers under a name of its own. The server copies
 * only output of the same model name, so the fault also hits a text that was generated before.
 */
export function createSwitchableModel(realModel: Model | null, switches: ServerSwitches): Model {
  const standInModel = createStandInModel(() => switches, { isPaced: true });
  const faultyModel = { ...standInModel, name: `${standInModel.name} (faulty)` };

  function getActiveModel(): Model {
    return switches.timeout || switches.invalidOutput ? faultyModel : (realModel ?? standInModel);
  }

  return {
    get name() {
      return getActiveModel().name;
    },
    streamText: (request) => getActiveModel().streamText(request),
  };
}
