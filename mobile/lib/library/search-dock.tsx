import { useState, type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/icon";
import { IconButton } from "@/lib/components/icon-button";
import { BareTextInput } from "@/lib/components/text-field";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";

type Props = PropsWithChildren<{
  label: string;
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  /** Shown above the search pill. */
  header?: ReactNode;
}>;

/** The search pill at the foot of a list, with `children` as buttons beside it. */
export function SearchDock(props: Props): ReactNode {
  const { label, placeholder, query, onQueryChange, header, children } = props;
  const { t } = useTranslation("library");
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.outline;

  return (
    <View style={[styles.dock, { borderColor: colors.hairline }]}>
      {header}
      <View style={styles.row}>
        <View style={[styles.pill, { backgroundColor: colors.surface, borderColor }]}>
          <Icon name="search" size={22} color={colors.textMuted} />
          <BareTextInput
            role="searchbox"
            aria-label={label}
            placeholder={placeholder}
            value={query}
            onChangeText={onQueryChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={styles.input}
          />
          {query !== "" && (
            <IconButton
              icon="close"
              label={t("search.clear")}
              color={colors.textMuted}
              onPress={() => onQueryChange("")}
            />
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingVertical: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.xs,
    paddingLeft: SPACING.md,
  },
  pill: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    marginRight: SPACING.xs,
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
  input: { paddingHorizontal: SPACING.sm },
});
