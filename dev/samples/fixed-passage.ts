import { passageSchema, type Passage } from "@chiosa/contract";
import fixedPassage from "./fixed-passage.json";

/** The pipeline's output for the first sample. `npx vitest run dev/samples -u` regenerates it. */
export const FIXED_PASSAGE: Passage = passageSchema.parse(fixedPassage);
