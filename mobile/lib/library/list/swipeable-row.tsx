import { memo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/lib/components/app-text";
import { Icon } from "@/lib/components/icon";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import type { CatalogEntry } from "@/lib/store/catalog-entry";
import { SPACING } from "@/lib/theme/theme";
import { openPassage } from "../open-passage";
import { PassageRow } from "./passage-row";

export type RowHandlers = {
  onOpenMenu: (entry: CatalogEntry) => void;
  onDelete: (entry: CatalogEntry) => void;
};

type Props = RowHandlers & { entry: CatalogEntry; dateFormat: "short" | "medium" };

/** A row of the library. A swipe to the left reveals its delete button. */
export const SwipeableRow = memo(function SwipeableRow(props: Props): ReactNode {
  const { entry, dateFormat, onOpenMenu, onDelete } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // The button exists only after a swipe, or a screen reader would find one behind every row.
  const renderDeleteAction = (): ReactNode => (
    <View style={[styles.action, { backgroundColor: colors.danger }]}>
      {isSwiped && (
        <Touchable
          style={styles.button}
          onPress={() => {
            swipeable.current?.close();
            onDelete(entry);
          }}
        >
          <Icon name="delete" color={colors.onAccent} />
          <AppText variant="label" color="onAccent">
            {t("delete")}
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <PassageRow
        entry={entry}
        dateFormat={dateFormat}
        onOpenMenu={onOpenMenu}
        onPress={() => {
          if (!isSwiped) openPassage(entry.id);
        }}
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  action: { width: 104 },
  button: { flex: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
