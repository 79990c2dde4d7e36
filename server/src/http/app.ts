import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyInstance } from "fastify";
import { jsonSchemaTransform, serializerCompiler } from "fastify-type-provider-zod";
import type { ServerSettings } from "../settings";
import { handleError } from "./error-handler";
import { HttpError } from "./http-error";
import { LOG_SERIALIZERS } from "./logging";
import { compileValidator } from "./validation";

const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

export type LogStream = { write(line: string): void };

export async function createApp(
  settings: ServerSettings,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError("not_found");
  });
  // Otherwise the phone's HTTP cache would keep passages after sign-out or account deletion.
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header("Cache-Control", "no-store");
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(compress, { globalDecompression: false });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Chiosa API", version: "1.0.0" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  return app;
}
