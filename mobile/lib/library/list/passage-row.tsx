import type { PassageStatus } from "@chiosa/contract";
import { memo, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Badge, LanguageBadge, ProvenanceBadge } from "@/lib/components/badge";
import { Icon, type IconName } from "@/lib/components/icon";
import { IconButton } from "@/lib/components/icon-button";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { useIsCompact } from "@/lib/hooks/use-font-scale";
import { formatDate } from "@/lib/i18n/format-date";
import { isNotDownloaded, type CatalogEntry } from "@/lib/store/catalog-entry";
import { selectWaitingMutations } from "@/lib/store/selectors";
import { useUserSelector } from "@/lib/store/store-context";
import { usePassagePrefetch } from "@/lib/store/use-passage";
import { getScoreTone } from "@/lib/theme/score-tone";
import { SPACING, type Tone } from "@/lib/theme/theme";
import { getDisplayTitle } from "../display-title";

const STATUS_BADGES: Record<Exclude<PassageStatus, "ready">, { tone: Tone; icon: IconName }> = {
  draft: { tone: "neutral", icon: "draft" },
  generating: { tone: "accent", icon: "generated" },
  failed: { tone: "danger", icon: "error" },
};

type Props = PropsWithChildren<{
  entry: CatalogEntry;
  /** Under a month heading the date needs no year. */
  dateFormat: "short" | "medium";
  /** `children` are the model's text. */
  isGenerated?: boolean;
  onPress: () => void;
  onOpenMenu: (entry: CatalogEntry) => void;
}>;

function ScoreBadge({ score }: { score: number }): ReactNode {
  const { t } = useTranslation("library");
  return <Badge label={t("row.score", { score })} icon="study" tone={getScoreTone(score)} />;
}

// Memoized, like the menu button: a keystroke in the search usually changes only the excerpt.
const RowDetails = memo(function RowDetails({
  entry,
  dateFormat,
  isGenerated,
}: Pick<Props, "entry" | "dateFormat" | "isGenerated">): ReactNode {
  const { t } = useTranslation("library");
  const isWaiting = useUserSelector((state) =>
    selectWaitingMutations(state).some(({ passageId }) => passageId === entry.id),
  );
  const isCompact = useIsCompact();
  const { status, lastScore } = entry;
  const details = [
    entry.author,
    formatDate(entry.createdAt, dateFormat),
    status === "ready" && t(isNotDownloaded(entry) ? "row.notDownloaded" : "status.ready"),
  ];
  return (
    <View style={styles.details}>
      <LanguageBadge language={entry.language} />
      <AppText variant="caption" color="textMuted" style={styles.shrinking}>
        {details.filter(Boolean).join(" · ")}
      </AppText>
      {status !== "ready" && <Badge label={t(`status.${status}`)} {...STATUS_BADGES[status]} />}
      {isCompact && lastScore !== null && <ScoreBadge score={lastScore} />}
      {isWaiting && <Badge label={t("row.pending")} icon="sync" tone="warning" />}
      {isGenerated && <ProvenanceBadge provenance="generated" />}
    </View>
  );
});

const RowMenuButton = memo(function RowMenuButton({
  entry,
  onOpenMenu,
}: Pick<Props, "entry" | "onOpenMenu">): ReactNode {
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  return (
    <IconButton
      icon="more"
      label={t("row.menu", { title: getDisplayTitle(entry) })}
      color={colors.textMuted}
      onPress={() => onOpenMenu(entry)}
    />
  );
});

/** `children` replace the opening words under the title. */
export function PassageRow(props: Props): ReactNode {
  const { entry, dateFormat, isGenerated, onPress, onOpenMenu, children } = props;
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const prefetchPassage = usePassagePrefetch(entry.id);

  return (
    <View style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.hairline }]}>
      <Touchable role="link" onPressIn={prefetchPassage} onPress={onPress} style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.shrinking}>
            {getDisplayTitle(entry)}
          </AppText>
          {entry.isFavorite && (
            <View role="img" aria-label={t("row.favorite")}>
              <Icon name="favorite" size={17} color={colors.accent} />
            </View>
          )}
          {!isCompact && entry.lastScore !== null && (
            <View style={styles.score}>
              <ScoreBadge score={entry.lastScore} />
            </View>
          )}
        </View>
        {children ?? (
          <AppText variant="ancientSmall" color="textMuted" numberOfLines={1}>
            {entry.opening}
          </AppText>
        )}
        <RowDetails entry={entry} dateFormat={dateFormat} isGenerated={isGenerated} />
      </Touchable>
      <RowMenuButton entry={entry} onOpenMenu={onOpenMenu} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  content: { flex: 1, gap: 2, paddingVertical: SPACING.md, paddingLeft: SPACING.lg },
  titleLine: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  score: { marginLeft: "auto", paddingLeft: SPACING.xs },
  shrinking: { flexShrink: 1 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
