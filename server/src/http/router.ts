import type { Readable } from "node:stream";
import {
  errorResponseSchema,
  ROUTES,
  type RouteDefinition,
  type RouteName,
  type RouteResponse,
  type Routes,
} from "@chiosa/contract";
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from "fastify";
import type { z } from "zod";
import { createAuthenticator, type Authentication } from "../auth/sessions";
import type { Database } from "../db/database";
import { JsonText } from "./json-text";

type ValidatedParts<Name extends RouteName> = {
  [Part in keyof Routes[Name] & ("params" | "query" | "body")]: z.output<Routes[Name][Part]>;
};

export type RouteInput<Name extends RouteName> = ValidatedParts<Name> &
  (Routes[Name] extends { isPublic: true } ? unknown : Authentication) & {
    request: FastifyRequest;
    reply: FastifyReply;
  };

type RouteOutput<Name extends RouteName> = Name extends "askTutor"
  ? Readable
  : RouteResponse<Name> | JsonText<RouteResponse<Name>>;

/** Registers a route of the contract, with its validation, authentication and OpenAPI entry. */
export type Router = {
  addRoute<Name extends RouteName>(
    name: Name,
    handle: (input: RouteInput<Name>) => Promise<RouteOutput<Name>>,
  ): void;
};

function buildSchema(name: RouteName): FastifySchema {
  const route: RouteDefinition = ROUTES[name];
  return {
    operationId: name,
    summary: route.summary,
    security: route.isPublic ? [] : [{ bearerToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { 200: route.response, default: errorResponseSchema },
  };
}

export function createRouter(app: FastifyInstance, database: Database): Router {
  const authenticate = createAuthenticator(database);
  app.decorateRequest("authentication", null);

  return {
    addRoute(name, handle) {
      const route: RouteDefinition = ROUTES[name];
      app.route({
        method: route.method,
        url: route.path,
        schema: buildSchema(name),
        async onRequest(request) {
          if (route.isPublic) return;
          request.setDecorator("authentication", await authenticate(request.headers.authorization));
        },
        async handler(request, reply) {
          const { params, query, body } = request;
          const authentication = request.getDecorator<Authentication | null>("authentication");
          const input: unknown = { params, query, body, request, reply, ...authentication };
          const output = await handle(input as RouteInput<typeof name>);
          if (!(output instanceof JsonText)) return output;
          void reply.type("application/json; charset=utf-8");
          return output.toBuffer();
        },
      });
    },
  };
}
