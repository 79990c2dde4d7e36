import { SAMPLE_TEXTS } from "../../samples";
import { AESOP_LION_MOUSE } from "./aesop-lion-mouse";
import { CAESAR_GAUL } from "./caesar-gaul";
import { EUTROPIUS_FABRICIUS } from "./eutropius-fabricius";
import { NEPOS_HANNIBAL } from "./nepos-hannibal";
import { PLATO_SOCRATES } from "./plato-socrates";
import { parseSampleNotation, type SampleNotation } from "./sample-notation";
import { SENECA_FRIENDSHIP } from "./seneca-friendship";

const NOTATIONS_BY_NAME: Record<string, SampleNotation[]> = {
  "nepos-hannibal": NEPOS_HANNIBAL,
  "caesar-gaul": CAESAR_GAUL,
  "eutropius-fabricius": EUTROPIUS_FABRICIUS,
  "seneca-friendship": SENECA_FRIENDSHIP,
  "aesop-lion-mouse": AESOP_LION_MOUSE,
  "plato-socrates": PLATO_SOCRATES,
};

export const SAMPLE_ANALYSES = SAMPLE_TEXTS.map(({ name, language }) => ({
  language,
  sentences: (NOTATIONS_BY_NAME[name] ?? []).map(parseSampleNotation),
}));
