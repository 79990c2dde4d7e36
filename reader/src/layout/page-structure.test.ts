import { expect, test } from "vitest";
import { detectLanguage, findPageStructure } from "./page-structure";

const LATIN = [
  "Gallia est omnis divisa in partes tres, quarum unam incolunt",
  "Belgae, aliam Aquitani.",
];

/** Sets each row, a text or an object with one, below the previous row. */
function createLines(rows) {
  return rows.map((row, index) => {
    const { text = row, letterSize = 20, left = 0 } = row;
    const right = left + text.length * letterSize;
    return {
      text,
      letterSize,
      isLegible: true,
      left,
      right,
      top: 60 * index - letterSize,
      bottom: 60 * index,
    };
  });
}

function findTexts(rows, language = "la") {
  const structure = Object.entries(findPageStructure(createLines(rows), language));
  return Object.fromEntries(
    structure.map(([role, lines]) => [role, lines.map(({ text }) => text)]),
  );
}

test("separates the passage, the heading and the author from the introduction and the notes", () => {
  const rows = [
    { text: "12 Alessandro Magno", letterSize: 26 },
    "In questo brano l'autore descrive la regione.",
    ...LATIN,
    { text: "(da Cesare)", left: 900 },
    { text: "1. Sottinteso il soggetto.", letterSize: 14 },
  ];
  expect(findTexts(rows)).toEqual({
    heading: ["12 Alessandro Magno"],
    passage: LATIN,
    author: ["(da Cesare)"],
  });
});

test("leaves out a note in smaller type that quotes Latin", () => {
  expect(findTexts([...LATIN, { text: "1. quarum unam: partem", letterSize: 14 }]).passage).toEqual(
    LATIN,
  );
});

test("takes a Latin title in larger type as the heading", () => {
  const rows = [{ text: "De moribus Gallorum", letterSize: 26 }, ...LATIN];
  expect(findTexts(rows)).toMatchObject({ heading: ["De moribus Gallorum"], passage: LATIN });
});

test("keeps an exercise sentence whose words could all be Italian", () => {
  const sentences = [
    "1. Nautae procellas timent.",
    "2. Vita sine amicitia misera.",
    "3. Puella rosas amat.",
  ];
  expect(findTexts(["Traduci le seguenti frasi.", ...sentences]).passage).toEqual(sentences);
});

test("leaves out a strip of the facing page", () => {
  const strip = ["Horum omnium", "sunt quod"].map((text) => ({ text, left: 1400 }));
  expect(findTexts([...LATIN, ...strip]).passage).toEqual(LATIN);
});

test("takes the longest of several passages, with its own author", () => {
  const rows = [
    "bellum gerunt.",
    { text: "Livio", left: 900 },
    ...LATIN,
    { text: "Cesare", left: 900 },
  ];
  expect(findTexts(rows)).toMatchObject({ passage: LATIN, author: ["Cesare"] });
});

test("finds no passage on an Italian page", () => {
  expect(
    findTexts(["Dopo la fondazione della città, Romolo organizza il senato."]).passage,
  ).toEqual([]);
});

test("a long Italian introduction does not outweigh a short Greek passage", () => {
  const lines = createLines([
    "Dopo la morte del padre, i due figli si contendono il regno.",
    "Δαρείου γίγνονται παῖδες δύο.",
  ]);
  expect(detectLanguage(lines)).toBe("grc");
});
