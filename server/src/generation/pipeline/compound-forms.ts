import type { CompoundForm, Token } from "@chiosa/contract";
import { pickFeatures, type FeatureValue } from "@chiosa/grammar";
import { getElement } from "@chiosa/grammar/collections";

type Tense = FeatureValue<"tense">;

/** The tense of a perfect participle with an auxiliary: missus erat is a pluperfect. */
const TENSE_BY_AUXILIARY_TENSE: Partial<Record<Tense, Tense>> = {
  pres: "perf",
  impf: "plup",
  fut: "futperf",
};

/**
 * The structure call names the compound forms, but only their parts are checked. So the parts
 * decide: a form that they do not support is dropped, and a perfect takes its features from them.
 */
export function reconcileCompoundForms(forms: CompoundForm[], tokens: Token[]): CompoundForm[] {
  return forms.flatMap((form): CompoundForm[] => {
    const parts = form.tokenIndexes.map((index) => getElement(tokens, index));
    const mainVerb = parts.find(({ mood }) => mood === "part" || mood === "supine");
    const auxiliary = parts.find((part) => part !== mainVerb);
    const isPredicate =
      parts.every((part) => part.pos === "verb") && mainVerb?.function !== "nome_predicato";
    if (!mainVerb || !isPredicate) return [];
    if (!auxiliary?.tense) return [form];
    // A future participle with a finite auxiliary is a periphrastic construction, not a tense.
    if (mainVerb.tense !== "perf") return auxiliary.mood === "inf" ? [form] : [];
    return [
      {
        ...pickFeatures(auxiliary),
        tense: TENSE_BY_AUXILIARY_TENSE[auxiliary.tense] ?? auxiliary.tense,
        voice: mainVerb.voice,
        tokenIndexes: form.tokenIndexes,
      },
    ];
  });
}
