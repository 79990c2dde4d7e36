import { formatTag, parseTag } from "@chiosa/grammar";
import { expect, test } from "vitest";
import { layOutTables, listSections, listSubsections, type FormGroup } from "./table-layout";

/** Each entry is "form: tag". */
function createGroup(...entries: string[]): FormGroup {
  const forms = entries.map((entry) => {
    const [stem = "", tag = ""] = entry.split(": ");
    return { stem, ending: "", features: parseTag(tag) };
  });
  return { features: {}, forms };
}

function drawTables(group: FormGroup) {
  return layOutTables(group).map(({ caption, columns, rows }) => [
    [caption, ...columns].map(formatTag).join(" | "),
    ...rows.map(({ features, cells }) =>
      [formatTag(features), ...cells.map((forms) => forms.map(({ stem }) => stem).join("/"))].join(
        " | ",
      ),
    ),
  ]);
}

function listTags(groups: FormGroup[]) {
  return groups.map(({ features }) => formatTag(features));
}

test("a noun has cases as rows and numbers as columns, with variants in one cell", () => {
  const noun = createGroup("dei: gen sg", "dei: nom pl", "di: nom pl", "deus: nom sg");
  expect(drawTables(noun)).toEqual([[" | sg | pl", "nom | deus | dei/di", "gen | dei | "]]);
});

test("an adjective has one table a number, with genders as columns", () => {
  const adjective = createGroup(
    "bonus: nom m sg",
    "bona: nom f sg",
    "boni: nom m pl",
    "bonae: nom f pl",
  );
  expect(drawTables(adjective)).toEqual([
    ["sg | m | f", "nom | bonus | bona"],
    ["pl | m | f", "nom | boni | bonae"],
  ]);
});

test("a finite tense lists the singular before the plural, with voices as columns", () => {
  const tense = createGroup(
    "amamus: act 1 pl",
    "amamur: pass 1 pl",
    "amat: act 3 sg",
    "amatur: pass 3 sg",
  );
  expect(drawTables(tense)).toEqual([
    [" | act | pass", "3 sg | amat | amatur", "1 pl | amamus | amamur"],
  ]);
});

test("infinitives have tenses as rows", () => {
  const infinitives = createGroup("amare: inf pres act", "amavisse: inf perf act");
  expect(listSubsections(infinitives).flatMap(drawTables)).toEqual([
    [" | act", "pres | amare", "perf | amavisse"],
  ]);
});

test("a verb has one section a mood, in school order", () => {
  const verb = createGroup(
    "amare: inf pres act",
    "amem: subj pres act 1 sg",
    "amo: ind pres act 1 sg",
  );
  expect(listTags(listSections(verb.forms))).toEqual(["ind", "subj", "inf"]);
});

test("each participle is a subsection", () => {
  const participles = createGroup(
    "amatus: part perf pass nom m sg",
    "amans: part pres act nom m sg",
  );
  expect(listTags(listSubsections(participles))).toEqual(["pres act", "perf pass"]);
});
