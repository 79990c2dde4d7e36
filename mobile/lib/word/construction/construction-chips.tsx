import type { Construction } from "@chiosa/contract";
import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { Chip } from "@/lib/components/chip";
import type { Selection } from "../selection";
import { ConstructionSwatch } from "./construction-line";

type Props = {
  sentenceIndex: number;
  constructions: Construction[];
  onSelect: (selection: Selection) => void;
};

/** Names each underline, and gives it a thumb-sized target. */
export function ConstructionChips({ sentenceIndex, constructions, onSelect }: Props): ReactNode {
  return constructions.map(({ id, type }) => (
    <Chip
      key={id}
      label={CONSTRUCTION_TERMS[type]}
      leading={<ConstructionSwatch type={type} />}
      onPress={() => onSelect({ sentenceIndex, constructionId: id })}
    />
  ));
}
