import { once } from "node:events";
import { LIMITS, sentenceAnalysisSchema } from "@chiosa/contract";
import { MAX_SENTENCE_WORDS } from "@chiosa/grammar";
import { describe, expect, it, vi } from "vitest";
import { SAMPLE_TEXTS } from "../../../../dev/samples";
import { runPipeline } from "../../../../test/support/pipeline-run";
import { ModelError, type ModelRequest } from "../../model/model";
import { buildVocabulary } from "./build-vocabulary";

const [NEPOS, CAESAR] = SAMPLE_TEXTS;
const SENTENCE = { sourceText: "In propinquis urbi montibus moratus est." };
const LONG_SENTENCE = { sourceText: /Horum omnium[^.]+\./.exec(CAESAR.sourceText)![0] };

async function* hangUntilAborted(_answer: string, _index: number, { signal }: ModelRequest) {
  yield "";
  if (!signal.aborted) await once(signal, "abort");
  signal.throwIfAborted();
}

function throwTimeout(): never {
  throw new ModelError("timeout", "Timed out");
}

describe("a valid run", () => {
  it("returns analyses that match the contract", async () => {
    const sentences = await runPipeline(NEPOS).result;
    expect(sentences.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4, 5]);
    for (const { analysis } of sentences) {
      const { lexemes, ...contractFields } = analysis;
      expect(sentenceAnalysisSchema.parse(analysis)).toEqual(contractFields);
    }
  });

  it("analyzes the first sentence while the translation is still streaming", async () => {
    const { result, events } = runPipeline({
      ...NEPOS,
      overrides: {
        async *translation(answer) {
          const lastLineStart = answer.lastIndexOf("\n");
          yield answer.slice(0, lastLineStart);
          await vi.waitUntil(() => events.some((event) => event.analysis), 30_000);
          yield answer.slice(lastLineStart);
        },
      },
    });
    await result;
    const eventNames = events.map(
      ({ index, analysis }) => `${index} ${analysis ? "analyzed" : "translated"}`,
    );
    expect(eventNames.indexOf("0 analyzed")).toBeLessThan(eventNames.indexOf("5 translated"));
    expect(new Set(eventNames).size).toBe(12);
  });

  it("cuts a long sentence into word calls beside one structure call", async () => {
    const { result, requests } = runPipeline(LONG_SENTENCE);
    await result;
    expect(requests.map(({ task }) => task)).toEqual([
      "translation",
      "structure",
      "words",
      "words",
    ]);
  });

  it("asks for a paradigm only where the lexicon lacks the word", async () => {
    const { result, listRequests } = runPipeline({ sourceText: "Zorbax puellam laudat." });
    await result;
    expect(listRequests("words")[0].messages[0].content).toContain('1:Zorbax* 2:puellam 3:laudat"');
  });

  it("counts each lemma of the vocabulary and collects its meanings", async () => {
    const sentences = await runPipeline(NEPOS).result;
    const vocabulary = buildVocabulary(sentences.map(({ analysis }) => analysis));
    expect(vocabulary.filter(({ lemma }) => lemma === "obicio")).toMatchObject([
      { count: 2, meaning: "opporre; presentare", paradigmSource: "lexicon" },
    ]);
  });
});

describe("an invalid answer", () => {
  it("is retried with the problem named", async () => {
    const { result, listRequests } = runPipeline({
      ...SENTENCE,
      overrides: {
        words: (answer, index) => (index === 0 ? answer.replace('"h":4', '"h":9') : answer),
      },
    });
    expect((await result)[0].analysis.tokens[0].headIndex).toBe(3);
    expect(listRequests("words")[1].messages[2].content).toContain(
      'parola 1 (In): "h" deve essere fra 0 e 6',
    );
  });

  it.each(["translation", "words", "structure"])(
    "to %s fails the passage the second time",
    async (task) => {
      const { result, listRequests } = runPipeline({
        ...SENTENCE,
        overrides: { [task]: () => "Mi dispiace." },
      });
      await expect(result).rejects.toMatchObject({ reason: "invalid_output" });
      expect(listRequests(task)).toHaveLength(2);
    },
  );

  it("leaves no translation of an attempt that lost a sentence", async () => {
    const shiftedAnswer = [1, 2, 3, 4, 5]
      .map((number) => `<t n="${number}">Spostata.</t>`)
      .join("");
    const { result, events } = runPipeline({
      ...NEPOS,
      overrides: { translation: (answer, index) => (index === 0 ? shiftedAnswer : answer) },
    });
    const sentences = await result;
    expect(sentences.map(({ translation }) => translation)).not.toContain("Spostata.");
    expect([...new Map(events.map((event) => [event.index, event])).values()]).toEqual(sentences);
  });

  it("drops the heads of a cycle that spans two valid calls", async () => {
    const linkHalves = (answer: string) =>
      answer
        .replace('"h":4,"m":"recarsi"', '"h":29,"m":"recarsi"')
        .replace('"h":4,"m":"importare"', '"h":21,"m":"importare"');
    const [{ analysis }] = await runPipeline({ ...LONG_SENTENCE, overrides: { words: linkHalves } })
      .result;
    expect([analysis.tokens[20].headIndex, analysis.tokens[28].headIndex]).toEqual([null, null]);
  });
});

describe("a compound form", () => {
  async function listCompoundForms(search: string, replacement: string) {
    const structure = (answer: string) => answer.replace(search, replacement);
    const [{ analysis }] = await runPipeline({ ...SENTENCE, overrides: { structure } }).result;
    return analysis.compoundForms;
  }

  it("takes its features from its checked parts", async () => {
    expect(await listCompoundForms("ind perf dep 3 sg", "subj plup pass 1 pl")).toEqual([
      { mood: "ind", tense: "perf", voice: "dep", person: "3", number: "sg", tokenIndexes: [4, 5] },
    ]);
  });

  it("is dropped when a part is not a verb", async () => {
    expect(await listCompoundForms('"w":"5-6"', '"w":"4-5"')).toEqual([]);
  });
});

describe("a failure", () => {
  it("of one call cancels the others", async () => {
    const { result, requests } = runPipeline({
      ...NEPOS,
      overrides: { structure: hangUntilAborted, words: throwTimeout },
    });
    await expect(result).rejects.toMatchObject({ reason: "timeout" });
    expect(requests.filter(({ signal }) => !signal.aborted)).toEqual([]);
  });

  it("by abort rejects with the signal's reason", async () => {
    const controller = new AbortController();
    const { result, listRequests } = runPipeline({
      ...SENTENCE,
      signal: controller.signal,
      overrides: { words: hangUntilAborted },
    });
    await vi.waitUntil(() => listRequests("words").length > 0, 30_000);
    controller.abort("deleted");
    await expect(result).rejects.toBe("deleted");
  });
});

describe("an objection of the check", () => {
  const claimWrongCase = (answer: string) => answer.replace("noun dat f sg", "noun acc f sg");

  it("is repaired by one call that lists the other readings", async () => {
    const { result, listRequests } = runPipeline({
      ...SENTENCE,
      overrides: { words: claimWrongCase },
    });
    expect((await result)[0].analysis.tokens[2]).toMatchObject({
      case: "dat",
      verdict: "confirmed",
    });
    expect(listRequests("repair")).toMatchObject([
      { messages: [{ content: expect.stringContaining("urbs: noun dat f sg") }] },
    ]);
  });

  it.each([
    ["times out", throwTimeout],
    ["is not JSON", () => "Hai ragione."],
    ["has an unknown code", (answer: string) => answer.replace("dat", "xyz")],
    ["repeats the claim", claimWrongCase],
  ])("stays as a verdict when the repair %s", async (_, repair) => {
    const { result, listRequests } = runPipeline({
      ...SENTENCE,
      overrides: { words: claimWrongCase, repair },
    });
    expect((await result)[0].analysis.tokens[2]).toMatchObject({
      case: "acc",
      verdict: "contradicted",
    });
    expect(listRequests("repair")).toHaveLength(1);
  });
});

describe("a text of the maximum length", () => {
  const fillToLimit = (text: string) =>
    text.repeat(LIMITS.sourceTextMaxLength / text.length).trim();

  it("with no punctuation is cut into sentences that hold all of it", async () => {
    const sourceText = fillToLimit("puella rosam laudat ");
    const sentences = await runPipeline({ sourceText }).result;
    expect(sentences.map(({ original }) => original).join(" ")).toBe(sourceText);
    expect(Math.max(...sentences.map(({ analysis }) => analysis.tokens.length))).toBe(
      MAX_SENTENCE_WORDS,
    );
  });

  it("with no period is cut at semicolons before commas", async () => {
    const sentences = await runPipeline({
      sourceText: fillToLimit("puella rosam amat, nauta aquam non timet; "),
    }).result;
    expect(new Set(sentences.map(({ original }) => original.at(-1)))).toEqual(new Set(";"));
  });

  it("with 400 sentences shares its calls between them", async () => {
    const { result, requests } = runPipeline({ sourceText: fillToLimit("Rex amat. ") });
    expect(await result).toHaveLength(400);
    expect(requests.length).toBeLessThan(70);
  });
});
