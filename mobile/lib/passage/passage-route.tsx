import type { Passage } from "@chiosa/contract";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";
import { PassageLoader } from "./passage-loader";

export type PassageScreenProps = { passage: Passage; sentenceIndex?: number; tokenIndex?: number };

function parseIndex(parameter = ""): number | undefined {
  return /^\d+$/.test(parameter) ? Number(parameter) : undefined;
}

type Props = { screen: ComponentType<PassageScreenProps> };

/** Mounts `screen` for a route under /passage/[id], with its `sentence` and `token` parameters. */
export function PassageRoute({ screen: PassageScreen }: Props): ReactNode {
  const { id, sentence, token } = useLocalSearchParams<{
    id: string;
    sentence?: string;
    token?: string;
  }>();
  return (
    <PassageLoader id={id}>
      {(passage) => (
        <PassageScreen
          key={[id, sentence, token].join()}
          passage={passage}
          sentenceIndex={parseIndex(sentence)}
          tokenIndex={parseIndex(token)}
        />
      )}
    </PassageLoader>
  );
}
