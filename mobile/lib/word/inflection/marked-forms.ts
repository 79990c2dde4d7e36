import type { Token } from "@chiosa/contract";
import { areFeaturesCompatible, createSearchKey, type InflectedForm } from "@chiosa/grammar";
import type { AnalyzedWord } from "../analyzed-word";

/** Parse and spelling must both match, so a wrong parse never marks a cell with another form. */
function findTokenForms(forms: InflectedForm[], token: Token): InflectedForm[] {
  const keys = [token.surface, token.fullForm ?? token.surface].map(createSearchKey);
  const matches = forms.filter(
    ({ features, stem, ending }) =>
      // One medio-passive column holds the forms that a parse calls middle or passive.
      areFeaturesCompatible(features, { ...token, voice: undefined }) &&
      keys.includes(createSearchKey(stem + ending)),
  );
  if (matches.length > 0 || token.verdict !== "confirmed") return matches;
  // The check also confirms spellings that a table does not list, such as adfero for affero.
  return forms.filter(({ features }) => areFeaturesCompatible(features, token));
}

/** A table lists "missus est" also for "missa est", so only the auxiliary's spelling is compared. */
function findCompoundForms(forms: InflectedForm[], word: AnalyzedWord): InflectedForm[] {
  const auxiliary = word.members.find((member) => member !== word.token);
  if (!auxiliary) return [];
  return forms.filter(
    ({ features, ending }) =>
      areFeaturesCompatible(features, word.features) &&
      createSearchKey(ending).endsWith(` ${createSearchKey(auxiliary.surface)}`),
  );
}

/** The forms of a table that are the word of the text. */
export function findMarkedForms(forms: InflectedForm[], word: AnalyzedWord): InflectedForm[] {
  const compoundForms = findCompoundForms(forms, word);
  return compoundForms.length > 0 ? compoundForms : findTokenForms(forms, word.token);
}

export function includesAny(forms: InflectedForm[], markedForms: InflectedForm[]): boolean {
  return markedForms.some((form) => forms.includes(form));
}
