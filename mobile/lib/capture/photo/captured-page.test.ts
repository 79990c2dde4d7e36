import { describe, expect, it } from "vitest";
import { createRecognizedPage } from "../../../../test/fixtures/recognized-page";
import { addPage, createCapturedPage, removePage, replacePage, toggleLine } from "./captured-page";

const createPage = (fileName, lines) =>
  createCapturedPage(createRecognizedPage(lines), fileName, "camera");
const editText = (transcript, search, replacement) => ({
  ...transcript,
  text: transcript.text.replace(search, replacement),
});

const FIRST_PAGE = createPage("first", [
  "# Il campo",
  "Milites castra muni-",
  "verunt et hosles",
  "exspectaverunt.",
]);
const SECOND_PAGE = createPage("second", ["Tum Caesar", "venit."]);
const TRANSCRIPT = addPage({ pages: [], text: "" }, FIRST_PAGE);
const CORRECTED = editText(TRANSCRIPT, "hosles", "hostes");

describe("addPage", () => {
  it("takes only the lines of the passage", () => {
    expect(TRANSCRIPT.text).toBe("Milites castra muniverunt et hosles exspectaverunt.");
  });

  it("continues the corrected text", () => {
    expect(addPage(CORRECTED, SECOND_PAGE).text).toBe(`${CORRECTED.text} Tum Caesar venit.`);
  });

  it("rejoins a word hyphenated across two photos", () => {
    const transcript = addPage({ pages: [], text: "" }, createPage("first", ["castra muni-"]));
    expect(addPage(transcript, createPage("second", ["verunt."])).text).toBe("castra muniverunt.");
  });
});

describe("toggleLine", () => {
  it("inserts a line at its position and keeps corrections elsewhere", () => {
    expect(toggleLine(CORRECTED, "first", 0).text).toBe(`Il campo ${CORRECTED.text}`);
  });

  it("removes a line and keeps corrections elsewhere", () => {
    expect(toggleLine(CORRECTED, "first", 3).text).toBe("Milites castra muniverunt et hostes");
  });

  it.each([
    ["a corrected word", "hosles", "hostes"],
    ["a corrected hyphenated word", "muniverunt", "muniverant"],
    ["inserted words", "et", "et diu frustra"],
    ["a deleted word", " et", ""],
  ])("restores %s when the line is taken again", (_, search, replacement) => {
    const edited = editText(TRANSCRIPT, search, replacement);
    expect(toggleLine(toggleLine(edited, "first", 2), "first", 2).text).toBe(edited.text);
  });

  it("keeps text that was typed before the photo was added", () => {
    const transcript = addPage({ pages: [], text: "Nox erat." }, SECOND_PAGE);
    expect(toggleLine(transcript, "second", 0).text).toBe("Nox erat. venit.");
  });
});

describe("with two photos", () => {
  const transcript = addPage(CORRECTED, SECOND_PAGE);

  it("removePage leaves the corrected text of the other photo", () => {
    expect(removePage(transcript, "second").text).toBe(CORRECTED.text);
  });

  it("replacePage keeps the order of the photos", () => {
    const retakenPage = createPage("retaken", ["Nox e-", "rat."]);
    expect(replacePage(transcript, "first", retakenPage).text).toBe("Nox erat. Tum Caesar venit.");
  });
});
