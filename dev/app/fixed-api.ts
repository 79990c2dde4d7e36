import {
  LIMITS,
  passageSummarySchema,
  replaceWordCorrection,
  type Account,
  type Passage,
  type QuizRun,
  type TutorMessage,
} from "@chiosa/contract";
import { randomUUID } from "expo-crypto";
import { ApiError, type Api } from "@/lib/services/api";

const FIXED_TIME = "2027-01-08T10:00:00.000Z";
export const FIXED_TOKEN = "fixed-token";
export const FIXED_SCORE = 85;
export const FIXED_TUTOR_REPLY = "È un ablativo assoluto.";
export const FIXED_ACCOUNT: Account = {
  id: "00000000-0000-4000-8000-000000000001",
  email: "studente@example.com",
  createdAt: FIXED_TIME,
  hasPassword: true,
  plan: "free",
  planExpiresAt: null,
  usage: {
    week: "2099-W01",
    count: 0,
    limit: LIMITS.weeklyFreePassages,
    resetsAt: "2099-01-04T23:00:00.000Z",
  },
};
export const FIXED_PLUS_ACCOUNT: Account = {
  ...FIXED_ACCOUNT,
  plan: "plus",
  planExpiresAt: "2099-06-01T10:00:00.000Z",
  usage: { ...FIXED_ACCOUNT.usage, limit: null },
};

export type FixedApiSwitches = {
  unauthorized?: boolean;
  quotaExceeded?: boolean;
  timeout?: boolean;
  invalidOutput?: boolean;
};
type FixedApiOptions = {
  account?: Account;
  passages?: Passage[];
  switches?: FixedApiSwitches;
};

const EMPTY_DRAFT = {
  revision: 0,
  title: "",
  author: "",
  isFavorite: false,
  status: "draft",
  errorMessage: null,
  progress: null,
  countedWeek: null,
  createdAt: FIXED_TIME,
  updatedAt: FIXED_TIME,
  wholeTranslation: null,
  sentences: [],
  vocabulary: [],
  studyAttempts: [],
  tutorMessages: [],
  quizRuns: [],
} satisfies Partial<Passage>;

function findOrThrow<Item>(items: Iterable<Item>, predicate: (item: Item) => boolean): Item {
  const item = [...items].find(predicate);
  if (!item) throw new ApiError("not_found", "Versione non trovata");
  return item;
}

function cloneJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** An in-memory backend with one user and fixed answers, for component tests. */
export function createFixedApi({
  account = FIXED_ACCOUNT,
  passages = [],
  switches = {},
}: FixedApiOptions = {}): Api {
  const passagesById = new Map<string, Passage>();
  const deletedIds: string[] = [];
  let revision = 0;

  const findPassage = (id: string): Passage =>
    findOrThrow(passagesById.values(), (passage) =>
      [passage, ...passage.sentences, ...passage.quizRuns].some((item) => item.id === id),
    );

  function savePassage(passage: Passage): Passage {
    const savedPassage = { ...cloneJson(passage), revision: ++revision };
    passagesById.set(passage.id, savedPassage);
    return savedPassage;
  }

  function generatePassage(passage: Passage): Passage {
    if (switches.quotaExceeded)
      throw new ApiError("quota_exceeded", "Hai finito le versioni di questa settimana");
    if (switches.timeout || switches.invalidOutput) {
      return savePassage({
        ...passage,
        status: "failed",
        errorMessage: "Analisi non riuscita, riprova",
      });
    }
    return savePassage({
      ...passage,
      status: "ready",
      errorMessage: null,
      countedWeek: account.usage.week,
    });
  }

  const handlers: {
    [Name in keyof Api]: (...args: Parameters<Api[Name]>) => Awaited<ReturnType<Api[Name]>>;
  } = {
    getHealth: () => ({ status: "ok" }),
    signIn: () => ({ token: FIXED_TOKEN, account }),
    sendMagicLink: () => ({}),
    verifyCode: () => ({ token: FIXED_TOKEN, account }),
    verifyLink: () => ({ token: FIXED_TOKEN, account }),
    setPassword: () => (account = { ...account, hasPassword: true }),
    signOut: () => ({}),
    getAccount: () => account,
    deleteAccount: () => ({}),
    syncBilling: () => (account = FIXED_PLUS_ACCOUNT),
    listChanges: ({ query }) => ({
      passages: [...passagesById.values()]
        .filter((passage) => passage.revision > query.since)
        .map((passage) => passageSummarySchema.parse(passage)),
      deletedIds,
      revision,
      hasMore: false,
    }),
    createPassage({ body: { generate, id = randomUUID(), ...fields } }) {
      const draft = { ...EMPTY_DRAFT, ...fields, id };
      return generate ? generatePassage(draft) : savePassage(draft);
    },
    generatePassage: ({ params }) => generatePassage(findPassage(params.id)),
    getPassage: ({ params }) => findPassage(params.id),
    getPassageBatch: ({ body }) => ({
      passages: body.ids.flatMap((id) => passagesById.get(id) ?? []),
    }),
    updatePassage: ({ params, body: { mutationId, ...fields } }) =>
      savePassage({ ...findPassage(params.id), ...fields }),
    editSource: ({ params, body: { language, sourceText } }) => ({
      passage: savePassage({ ...findPassage(params.id), language, sourceText }),
      conflictDraft: null,
    }),
    deletePassage({ params }) {
      passagesById.delete(params.id);
      deletedIds.push(params.id);
      revision++;
      return {};
    },
    correctTranslation({ params, body }) {
      const passage = findPassage(params.id);
      findOrThrow(passage.sentences, ({ id }) => id === params.id).translationCorrection =
        body.translation;
      return savePassage(passage);
    },
    correctWord({ params, body: { tokenIndex, correction } }) {
      const passage = findPassage(params.id);
      const sentence = findOrThrow(passage.sentences, ({ id }) => id === params.id);
      sentence.wordCorrections = replaceWordCorrection(
        sentence.wordCorrections,
        tokenIndex,
        correction,
      );
      return savePassage(passage);
    },
    scoreTranslation({ params, body }) {
      const passage = findPassage(params.id);
      const attempt = {
        ...body,
        score: FIXED_SCORE,
        issues: [],
        createdAt: new Date().toISOString(),
      };
      savePassage({ ...passage, studyAttempts: [...passage.studyAttempts, attempt] });
      return attempt;
    },
    askTutor({ params, body }, { onDelta }) {
      const passage = findPassage(params.id);
      const question: TutorMessage = {
        ...body,
        sentenceId: params.id,
        role: "user",
        createdAt: new Date().toISOString(),
      };
      const reply: TutorMessage = {
        ...question,
        id: randomUUID(),
        role: "assistant",
        text: FIXED_TUTOR_REPLY,
      };
      for (const delta of reply.text.split(/(?= )/)) onDelta(delta);
      savePassage({ ...passage, tutorMessages: [...passage.tutorMessages, question, reply] });
      return reply;
    },
    startQuiz({ params, body }) {
      const passage = findPassage(params.id);
      const items = Array.from({ length: LIMITS.quizQuestionCount }, (_, index) => ({
        kind: "function" as const,
        question: `Che funzione ha la parola ${index + 1}?`,
        sentenceText: passage.sentences[0]?.original ?? "",
        userAnswer: null,
        correct: null,
        explanation: null,
      }));
      const run: QuizRun = {
        id: body.id,
        passageId: passage.id,
        items,
        score: null,
        createdAt: new Date().toISOString(),
      };
      savePassage({ ...passage, quizRuns: [...passage.quizRuns, run] });
      return run;
    },
    answerQuiz({ params, body }) {
      const passage = findPassage(params.id);
      const run = findOrThrow(passage.quizRuns, ({ id }) => id === params.id);
      run.items = run.items.map((item, index) =>
        index === body.itemIndex
          ? { ...item, userAnswer: body.answer, correct: true, explanation: "È il soggetto." }
          : item,
      );
      if (run.items.every((item) => item.correct)) run.score = run.items.length;
      savePassage(passage);
      return run;
    },
  };

  passages.forEach(savePassage);
  const routeCalls = Object.entries(handlers).map(([name, handler]) => [
    name,
    (...args: unknown[]) =>
      new Promise((resolve) => {
        if (switches.unauthorized) throw new ApiError("unauthorized", "Accedi di nuovo");
        resolve(cloneJson((handler as (...args: unknown[]) => unknown)(...args)));
      }),
  ]);
  return Object.fromEntries(routeCalls) as Api;
}
