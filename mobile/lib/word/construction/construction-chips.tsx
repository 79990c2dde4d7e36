import type { Construction } from "@chiosa/contract";
import { CONSTRUCTION_TERMS } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Chip } from "@/lib/components/chip";
import type { Selection } from "../selection";
import { ConstructionLine } from "./construction-line";

type Props = {
  sentenceIndex: number;
  constructions: Construction[];
  onSelect: (selection: Selection) => void;
};

/** One thumb-sized chip for each type of underline. It opens the first construction of that type. */
export function ConstructionChips({ sentenceIndex, constructions, onSelect }: Props): ReactNode {
  return constructions.map(({ id, type }) => {
    const sameType = constructions.filter((construction) => construction.type === type);
    if (sameType[0]?.id !== id) return null;
    const term = CONSTRUCTION_TERMS[type];
    return (
      <Chip
        key={id}
        label={sameType.length > 1 ? `${term} (${sameType.length})` : term}
        leading={
          <View style={{ width: 18 }}>
            <ConstructionLine type={type} />
          </View>
        }
        onPress={() => onSelect({ sentenceIndex, constructionId: id })}
      />
    );
  });
}
