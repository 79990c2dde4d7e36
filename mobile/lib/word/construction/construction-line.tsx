import type { ConstructionType } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import type { Palette } from "@/lib/theme/palettes";

type Line = [color: keyof Palette["categories"], pattern: "solid" | "double" | "dashed"];

/** The commonest types are solid. Types that share a line seldom occur in the same passage. */
const LINES: Record<ConstructionType, Line> = {
  ablativo_assoluto: ["blue", "solid"],
  genitivo_assoluto: ["blue", "solid"],
  cum_narrativo: ["orange", "solid"],
  infinito_sostantivato: ["orange", "solid"],
  infinitiva: ["green", "solid"],
  perifrastica: ["teal", "solid"],
  ottativo_obliquo: ["teal", "solid"],
  relativa: ["violet", "solid"],
  participio_congiunto: ["brown", "solid"],
  finale: ["blue", "double"],
  consecutiva: ["orange", "double"],
  completiva: ["green", "double"],
  dichiarativa: ["green", "double"],
  gerundio: ["teal", "double"],
  gerundivo: ["teal", "double"],
  accusativo_assoluto: ["teal", "double"],
  interrogativa_indiretta: ["violet", "double"],
  periodo_ipotetico: ["brown", "double"],
  costruzione_personale: ["blue", "dashed"],
  costruzione_impersonale: ["blue", "dashed"],
  correlazione: ["orange", "dashed"],
  doppio_dativo: ["orange", "dashed"],
  verba_timendi: ["green", "dashed"],
  doppio_accusativo: ["green", "dashed"],
  participio_predicativo: ["teal", "dashed"],
  nesso_relativo: ["violet", "dashed"],
  potenziale: ["violet", "dashed"],
  participio_attributivo: ["brown", "dashed"],
  participio_sostantivato: ["brown", "dashed"],
};

type Props = { type: ConstructionType; isGap?: boolean };

/** The underline of a construction, as wide as its parent. */
export function ConstructionLine({ type, isGap }: Props): ReactNode {
  const [colorName, pattern] = LINES[type];
  const borderColor = useTheme().colors.categories[colorName];
  if (isGap) return <View style={[styles.gap, { borderColor }]} />;

  const line = <View style={[styles[pattern], { borderColor }]} />;
  // iOS dashes a border only when all four sides have one, so the other three are clipped.
  return pattern === "dashed" ? <View style={styles.clip}>{line}</View> : line;
}

const styles = StyleSheet.create({
  solid: { borderTopWidth: 2 },
  double: { height: 4, borderTopWidth: 1, borderBottomWidth: 1 },
  dashed: { height: 12, marginHorizontal: -2, borderWidth: 2, borderStyle: "dashed" },
  clip: { height: 2, overflow: "hidden" },
  gap: { borderTopWidth: 1, opacity: 0.25 },
});
