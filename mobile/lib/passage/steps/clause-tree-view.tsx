import type { Sentence } from "@chiosa/contract";
import { CLAUSE_TERMS } from "@chiosa/grammar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { WrappingRow } from "@/lib/components/field";
import { useTheme } from "@/lib/contexts/theme-context";
import { capitalize } from "@/lib/i18n/capitalize";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import { quoteTokens } from "../text/written-words";
import { buildClauseTree, formatDegree, type ClauseNode } from "./clause-tree";

function ClauseBranch({ sentence, node }: { sentence: Sentence; node: ClauseNode }): ReactNode {
  const { t } = useTranslation("passage");
  const { colors } = useTheme();
  const { type, relation, degree, isImplicit, tokenIndexes, impliedVerb } = node.clause;
  const connectorColor = { borderColor: colors.outline };
  return (
    <View>
      <View
        style={[styles.clause, { backgroundColor: degree === 0 ? colors.accentSoft : colors.page }]}
      >
        <WrappingRow>
          <AppText variant="captionStrong" color={degree === 0 ? "accent" : "text"}>
            {capitalize(t(`steps.clause.${relation}`, { type: CLAUSE_TERMS[type] }))}
          </AppText>
          {degree > 0 && (
            <AppText variant="caption" color="textMuted">
              {t(isImplicit ? "steps.clause.implicit" : "steps.clause.explicit", {
                degree: formatDegree(degree),
              })}
            </AppText>
          )}
        </WrappingRow>
        <AppText variant="ancientSmall">
          {quoteTokens(sentence, tokenIndexes)}
          {impliedVerb && ` [${impliedVerb}]`}
        </AppText>
      </View>
      {node.children.map((child) => (
        <View key={child.index} style={styles.child}>
          <View style={[styles.cornerConnector, connectorColor]} />
          {child !== node.children.at(-1) && (
            <View style={[styles.siblingConnector, connectorColor]} />
          )}
          <ClauseBranch sentence={sentence} node={child} />
        </View>
      ))}
    </View>
  );
}

export function ClauseTreeView({ sentence }: { sentence: Sentence }): ReactNode {
  return buildClauseTree(sentence.clauses).map((node) => (
    <ClauseBranch key={node.index} sentence={sentence} node={node} />
  ));
}

const INDENT = 20;
const CONNECTOR = { position: "absolute", top: 0, left: INDENT / 2, borderLeftWidth: 1 } as const;

const styles = StyleSheet.create({
  clause: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.surface,
  },
  child: { paddingLeft: INDENT, paddingTop: SPACING.sm },
  cornerConnector: {
    ...CONNECTOR,
    width: INDENT / 2,
    height: 28,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.surface,
  },
  siblingConnector: { ...CONNECTOR, bottom: 0 },
});
