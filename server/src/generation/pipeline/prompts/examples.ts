import type { Language } from "@chiosa/grammar";
import type { SentenceStructureAnswer } from "../answers/structure-answer";
import type { SentenceWordsAnswer } from "../answers/words-answer";
import type { SentenceInput, WordsInput } from "./prompt-inputs";

type PromptExample = {
  sentence: SentenceInput;
  wordsInput: Pick<WordsInput, "parole" | "da" | "a">;
  words: SentenceWordsAnswer;
  structure: SentenceStructureAnswer;
};

// prettier-ignore
export const PROMPT_EXAMPLES: Record<Language, PromptExample> = {
  la: {
    sentence: {
      n: 1,
      testo: "Caesar, hostibus victis, in Morinos profectus est obsidesque poposcit.",
      traduzione: "Sconfitti i nemici, Cesare partì per il paese dei Morini e chiese ostaggi.",
      parole: "1:Caesar 2:hostibus 3:victis 4:in 5:Morinos 6:profectus 7:est 8:obsides 9:que 10:poposcit",
    },
    wordsInput: {
      parole: "1:Caesar 2:hostibus 3:victis 4:in 5:Morinos* 6:profectus 7:est 8:obsides 9:que 10:poposcit",
      da: 1,
      a: 10,
    },
    words: {
      n: 1,
      parole: [
        { i: 1, w: "Caesar", l: "Caesar", t: "noun nom m sg", f: "soggetto", h: 6, m: "Cesare" },
        { i: 2, w: "hostibus", l: "hostis", t: "noun abl m pl", f: "soggetto", h: 3, m: "nemico" },
        { i: 3, w: "victis", l: "vinco", t: "verb part perf pass abl m pl", f: "predicato", h: 6, m: "sconfiggere" },
        { i: 4, w: "in", l: "in", t: "prep", f: "preposizione", h: 5, m: "verso" },
        { i: 5, w: "Morinos", l: "Morini, -orum, m. pl.", t: "noun acc m pl", f: "moto_a_luogo", h: 6, m: "Morini" },
        { i: 6, w: "profectus", l: "proficiscor", t: "verb part perf dep nom m sg", f: "predicato", h: 0, m: "partire" },
        { i: 7, w: "est", l: "sum", t: "verb ind pres act 3 sg", f: "predicato", h: 6, m: "essere" },
        { i: 8, w: "obsides", l: "obses", t: "noun acc m pl", f: "oggetto", h: 10, m: "ostaggio" },
        { i: 9, w: "que", l: "-que", t: "conj", f: "coordinante", h: 10, m: "e" },
        { i: 10, w: "poposcit", l: "posco", t: "verb ind perf act 3 sg", f: "predicato", h: 0, m: "chiedere" },
      ],
    },
    structure: {
      n: 1,
      proposizioni: [
        { t: "principale", r: "ind", p: 0, i: false, w: "1 4-7", s: "", v: "" },
        { t: "temporale", r: "sub", p: 1, i: true, w: "2-3", s: "", v: "" },
        { t: "principale", r: "coord", p: 1, i: false, w: "8-10", s: "Cesare", v: "" },
      ],
      composte: [{ w: "6-7", t: "ind perf dep 3 sg" }],
      costrutti: [
        { t: "ablativo_assoluto", w: "2-3", x: "Hostibus e victis sono in ablativo, senza legami con la reggente. Il participio perfetto indica anteriorità: «sconfitti i nemici»." },
      ],
      letterale: [
        { w: "1", x: "Cesare" },
        { w: "3", x: "essendo stati sconfitti" },
        { w: "2", x: "i nemici" },
        { w: "6-7", x: "partì" },
        { w: "4-5", x: "verso i Morini" },
        { w: "9-10", x: "e chiese" },
        { w: "8", x: "ostaggi" },
      ],
      nota: "L'ablativo assoluto diventa un participio passato, e il nome del popolo indica il suo territorio.",
    },
  },
  grc: {
    sentence: {
      n: 1,
      testo: "Κύρου δ’ ἀποθανόντος οἱ Κίλικες ἐνόμιζον ἐλεύθεροι γενέσθαι.",
      traduzione: "Dopo la morte di Ciro, i Cilici credevano di essere diventati liberi.",
      parole: "1:Κύρου 2:δ’ 3:ἀποθανόντος 4:οἱ 5:Κίλικες 6:ἐνόμιζον 7:ἐλεύθεροι 8:γενέσθαι",
    },
    wordsInput: {
      parole: "1:Κύρου 2:δ’ 3:ἀποθανόντος 4:οἱ 5:Κίλικες* 6:ἐνόμιζον 7:ἐλεύθεροι 8:γενέσθαι",
      da: 1,
      a: 8,
    },
    words: {
      n: 1,
      parole: [
        { i: 1, w: "Κύρου", l: "Κῦρος", t: "noun gen m sg", f: "soggetto", h: 3, m: "Ciro" },
        { i: 2, w: "δ’", l: "δέ", t: "particle", f: "particella", h: 6, m: "e" },
        { i: 3, w: "ἀποθανόντος", l: "ἀποθνῄσκω", t: "verb part aor act gen m sg", f: "predicato", h: 6, m: "morire" },
        { i: 4, w: "οἱ", l: "ὁ", t: "art nom m pl", f: "articolo", h: 5, m: "il" },
        { i: 5, w: "Κίλικες", l: "Κίλιξ, Κίλικος, ὁ", t: "noun nom m pl", f: "soggetto", h: 6, m: "Cilice" },
        { i: 6, w: "ἐνόμιζον", l: "νομίζω", t: "verb ind impf act 3 pl", f: "predicato", h: 0, m: "credere" },
        { i: 7, w: "ἐλεύθεροι", l: "ἐλεύθερος", t: "adj nom m pl", f: "predicativo_soggetto", h: 8, m: "libero" },
        { i: 8, w: "γενέσθαι", l: "γίγνομαι", t: "verb inf aor mid", f: "predicato", h: 6, m: "diventare" },
      ],
    },
    structure: {
      n: 1,
      proposizioni: [
        { t: "temporale", r: "sub", p: 2, i: true, w: "1 3", s: "", v: "" },
        { t: "principale", r: "ind", p: 0, i: false, w: "2 4-6", s: "", v: "" },
        { t: "oggettiva", r: "sub", p: 2, i: true, w: "7-8", s: "i Cilici", v: "" },
      ],
      composte: [],
      costrutti: [
        { t: "genitivo_assoluto", w: "1 3", x: "Κύρου e ἀποθανόντος sono in genitivo, senza legami con la reggente. L'aoristo indica qui anteriorità: «dopo che Ciro morì»." },
        { t: "infinitiva", w: "7-8", x: "Oggettiva retta da ἐνόμιζον. Il soggetto è quello della reggente, perciò ἐλεύθεροι è al nominativo: «di essere diventati liberi»." },
      ],
      letterale: [
        { w: "2", x: "e" },
        { w: "3", x: "essendo morto" },
        { w: "1", x: "Ciro" },
        { w: "4-5", x: "i Cilici" },
        { w: "6", x: "credevano" },
        { w: "8", x: "di essere diventati" },
        { w: "7", x: "liberi" },
      ],
      nota: "Il genitivo assoluto diventa un complemento di tempo, e δέ non si traduce.",
    },
  },
};
