import compress, { type FastifyCompressOptions } from "@fastify/compress";
import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { ServerSettings } from "../settings";
import { handleError } from "./error-handler";
import { HttpError } from "./http-error";
import { LOG_SERIALIZERS } from "./logging";
import { compileValidator } from "./validation";

const BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 30_000;

const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  globalDecompression: false,
  encodings: ["gzip"],
  zlibOptions: { level: 1 },
  // A usual passage compresses in less time than it takes to set up a stream for it.
  syncThreshold: 256 * 1024,
};

export type LogStream = { write(line: string): void };

export async function createApp(
  settings: ServerSettings,
  logStream?: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new LogController({ disableRequestLogging: settings.LOG_LEVEL !== "debug" }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(compileValidator);
  // Responses are typed by the contract. Validating them again would slow every passage read.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new HttpError("not_found");
  });
  // Otherwise the phone's HTTP cache would keep passages after sign-out or account deletion.
  app.addHook("onRequest", (_request, reply, done) => {
    void reply.header("Cache-Control", "no-store");
    done();
  });
  // Otherwise a proxy's connection that is busy at shutdown stays open after its response.
  app.addHook("preClose", (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(compress, COMPRESSION_OPTIONS);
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
