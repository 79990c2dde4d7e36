import type { Passage } from "@chiosa/contract";
import { beforeEach, expect, test, vi } from "vitest";
import { writeExport } from "@/lib/library/export/write-export";
import { getLearningIndex } from "@/lib/library/learning-index";
import { buildLexicon } from "@/lib/library/lexicon/lexicon";
import { getSearchIndex } from "@/lib/library/search/search-index";
import { searchLibrary, splitQuery } from "@/lib/library/search/search-library";
import { selectEntries } from "@/lib/store/selectors";
import { generateTestPassage } from "../support/test-user";
import { createDraftInput, createUser, startSyncedDevice, type SyncDevice } from "./sync-fixture";

let passage: Passage;
let device: SyncDevice;

// The indexes are built first, so each test also shows that a pending correction updates them.
beforeEach(async () => {
  const user = await createUser();
  passage = await generateTestPassage(user.api);
  device = await startSyncedDevice(user);
  await getSearchIndex(device.session).updateDocuments();
  await getLearningIndex(device.session).updateDocuments();
  const sentenceId = passage.sentences[0]!.id;
  await device.actions.correctTranslation(passage.id, sentenceId, "La donzella ama la rosa.");
  await device.actions.correctWord(passage.id, sentenceId, 0, {
    lemma: "puellula",
    pos: "noun",
    function: "soggetto",
    meaning: "bambina",
  });
});

async function readExport() {
  const chunks: string[] = [];
  await writeExport(device.session, (chunk) => chunks.push(chunk));
  return JSON.parse(chunks.join(""));
}

test.each(["donzella", "puellula"])("search finds the correction %s", async (query) => {
  const documents = await getSearchIndex(device.session).updateDocuments();
  const results = searchLibrary(selectEntries(device.getState()), documents, splitQuery(query));
  expect(results).toMatchObject([{ id: passage.id }]);
});

test("the lexicon lists the corrected lemma in place of the model's", async () => {
  const documents = await getLearningIndex(device.session).updateDocuments();
  const lemmas = buildLexicon(selectEntries(device.getState()), documents, "la").map(
    ({ lemma }) => lemma,
  );
  expect(lemmas.filter((lemma) => lemma.startsWith("puell"))).toEqual(["puellula"]);
});

test("after a restart the index loads without reading a passage", async () => {
  await getSearchIndex(device.session).updateDocuments();
  await device.restart();
  const readPassage = vi.spyOn(device.session.repository, "readPassage");

  expect((await getSearchIndex(device.session).updateDocuments()).size).toBe(1);
  expect(readPassage).not.toHaveBeenCalled();
});

test("the export applies corrections and keeps what they replaced", async () => {
  const [exported] = (await readExport()).passages;
  const generated = passage.sentences[0]!;

  expect(exported.wholeTranslation).toMatch(/^La donzella/);
  expect(exported.sentences[0].tokens[0].lemma).toBe("puellula");
  expect(exported.vocabulary[0].lemma).toBe("puellula");
  expect(exported.sentences[0].replaced).toEqual({
    translation: generated.translation,
    tokens: [generated.tokens[0]],
  });
});

test("the export holds a draft that the server has not seen", async () => {
  const draft = createDraftInput();
  await device.actions.saveDraft(draft);

  expect(await readExport()).toMatchObject({
    format: "chiosa-library",
    version: 1,
    passages: [{ ...draft, status: "draft" }, { id: passage.id }],
  });
});

test("the export fails rather than omit a passage whose record is gone", async () => {
  await device.session.records.removeRecords([`passage/${passage.id}`]);
  await expect(readExport()).rejects.toMatchObject({ problem: "unreadable" });
});
