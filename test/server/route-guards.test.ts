import { randomUUID } from "node:crypto";
import { errorResponseSchema, ROUTES, type RouteDefinition } from "@chiosa/contract";
import { describe, expect, test } from "vitest";
import { insertPracticeRows } from "../support/practice-rows";
import { generateTestPassage } from "../support/test-user";
import { setUpTestServer } from "../support/vitest-server";

const { server } = await setUpTestServer();
const owner = await server.createUser({ isPlus: true });
const classmate = await server.createUser({ isPlus: true });
const generated = await generateTestPassage(owner.api);
await insertPracticeRows(server.context.database, generated);
const passage = await owner.api.getPassage({ params: { id: generated.id } });

const openApi = await (await fetch(`${server.url}/openapi.json`)).json();
const routes = Object.entries<RouteDefinition>(ROUTES);

const IDS_BY_COLLECTION: Record<string, string> = {
  passages: passage.id,
  sentences: passage.sentences[0]!.id,
  quizzes: passage.quizRuns[0]!.id,
};

/** Valid for every route, since unknown fields are ignored. */
function createValidBody(): Record<string, unknown> {
  return {
    id: randomUUID(),
    ids: [passage.id],
    mutationId: randomUUID(),
    email: owner.email,
    password: "a long password",
    code: "123456",
    linkToken: "token",
    receipt: "receipt",
    title: "Titolo",
    author: "Cesare",
    language: "la",
    sourceText: passage.sourceText,
    baseSourceText: passage.sourceText,
    createdAt: passage.createdAt,
    translation: "La ragazza",
    tokenIndex: 0,
    correction: null,
    sentenceId: passage.sentences[0]!.id,
    userText: "La ragazza",
    text: "Perché?",
    itemIndex: 0,
    answer: "soggetto",
  };
}

function findOperation({ path, method }: RouteDefinition) {
  return openApi.paths[path.replace(":id", "{id}")]?.[method.toLowerCase()];
}

async function sendRequest(
  route: RouteDefinition,
  {
    token = owner.token,
    id = IDS_BY_COLLECTION[route.path.split("/")[1]!] ?? "",
    body = JSON.stringify(createValidBody()),
    contentType = "application/json",
  } = {},
) {
  const response = await fetch(`${server.url}${route.path.replace(":id", id)}`, {
    method: route.method,
    headers: { "Content-Type": contentType, ...(token && { Authorization: `Bearer ${token}` }) },
    body: route.method === "GET" ? undefined : body,
  });
  return { status: response.status, body: await response.json() };
}

test.each(routes)("the OpenAPI description has %s", (name, route) => {
  expect(findOperation(route)).toMatchObject({
    operationId: name,
    summary: route.summary,
    responses: { 200: {} },
  });
});

test.each(routes.filter(([, route]) => !route.isPublic))(
  "%s refuses a missing or wrong token",
  async (_name, route) => {
    for (const token of ["", "wrong", `${owner.id}.wrong`]) {
      expect(await sendRequest(route, { token })).toMatchObject({
        status: 401,
        body: { code: "unauthorized" },
      });
    }
  },
);

describe.each(routes.filter(([, route]) => route.params))("%s", (_name, route) => {
  test("refuses another student's id", async () => {
    expect((await sendRequest(route, { token: classmate.token })).status).toBe(404);
    expect(await owner.api.getPassage({ params: { id: passage.id } })).toEqual(passage);
  });

  test("refuses a malformed id", async () => {
    for (const id of ["1", "%00", "%zz", "a".repeat(200)]) {
      expect(await sendRequest(route, { id })).toMatchObject({
        status: 400,
        body: { code: "invalid_input" },
      });
    }
  });
});

test("createPassage refuses another student's id", async () => {
  const body = { id: passage.id, language: passage.language, sourceText: passage.sourceText };
  await expect(classmate.api.createPassage({ body })).rejects.toMatchObject({ code: "not_found" });
});

test("a batch and the change feed omit another student's passages", async () => {
  expect((await classmate.api.getPassageBatch({ body: { ids: [passage.id] } })).passages).toEqual(
    [],
  );
  expect((await classmate.api.listChanges({ query: { since: 0 } })).passages).toEqual([]);
});

describe.each(routes.filter(([, route]) => route.body))("%s", (_name, route) => {
  test("refuses a malformed body", async () => {
    for (const request of [
      { body: "{" },
      { body: "" },
      { body: "null" },
      { body: "[]" },
      { contentType: "text/xml" },
    ]) {
      expect(await sendRequest(route, request)).toEqual({
        status: 400,
        body: { code: "invalid_input", message: "La richiesta non è valida" },
      });
    }
  });

  test("refuses an oversized body", async () => {
    const body = JSON.stringify({ padding: "a".repeat(140_000) });
    expect(await sendRequest(route, { body })).toMatchObject({
      status: 413,
      body: { code: "too_large" },
    });
  });

  test("never answers 500 to a bad field value", async () => {
    const badValues = [
      "Gallia est\0 omnis",
      "Gallia est \ud800 omnis",
      "a".repeat(30_000),
      2 ** 40,
      -1,
      null,
      {},
    ];
    const { properties } = findOperation(route).requestBody.content["application/json"].schema;
    for (const field of Object.keys(properties)) {
      for (const value of badValues) {
        const { status, body } = await sendRequest(route, {
          body: JSON.stringify({ ...createValidBody(), [field]: value }),
        });
        expect(status, field).toBeLessThan(500);
        if (status !== 200) errorResponseSchema.parse(body);
      }
    }
  });
});

test.each([
  ["a NUL", "Gallia est\0 omnis", "invalid_input", "Il testo contiene caratteri non validi"],
  [
    "a lone surrogate",
    "Gallia est \ud800",
    "invalid_input",
    "Il testo contiene caratteri non validi",
  ],
  ["4,001 characters", "a".repeat(4001), "too_large", "Puoi scrivere al massimo 4000 caratteri"],
])(
  "a source text with %s gets a message that names the cause",
  async (_name, sourceText, code, message) => {
    await expect(
      owner.api.createPassage({ body: { language: "la", sourceText } }),
    ).rejects.toMatchObject({ code, message });
  },
);
