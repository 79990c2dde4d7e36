import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { MIN_TOUCH_SIZE, RADIUS } from "@/lib/theme/theme";
import { createInsertion, createModification, type Modifier, type TextEdit } from "./greek-input";

const MODIFIER_KEYS: readonly (readonly [Modifier, string])[] = [
  ["smooth", "ἀ"],
  ["rough", "ἁ"],
  ["acute", "ά"],
  ["grave", "ὰ"],
  ["circumflex", "ᾶ"],
  ["iotaSubscript", "ᾳ"],
  ["diaeresis", "ϊ"],
  ["capital", "Αα"],
];
const CHARACTER_KEYS = [..."αβγδεζηθικλμνξοπρσςτυφχψω·’"];
const MAX_FONT_SCALE = 1.3;

type Key = { symbol: string; label: string; edit: TextEdit };
type Props = { onEdit: (edit: TextEdit) => void };

/** When the keys do not all fit, the last visible one is cut in half to show that the row scrolls. */
function getKeyWidth(rowWidth: number, keyCount: number): number {
  const capacity = rowWidth / MIN_TOUCH_SIZE;
  return rowWidth / (capacity >= keyCount ? keyCount : Math.round(capacity) - 0.5);
}

function KeyRow({ keys, color, onEdit }: Props & { keys: Key[]; color: string }): ReactNode {
  const [rowWidth, setRowWidth] = useState(0);
  const keyStyle = [styles.key, { width: getKeyWidth(rowWidth, keys.length) }];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
    >
      {keys.map(({ symbol, label, edit }) => (
        <Touchable key={symbol} aria-label={label} onPress={() => onEdit(edit)} style={keyStyle}>
          <View style={[styles.keyCap, { backgroundColor: color }]}>
            <AppText variant="ancient" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.symbol}>
              {symbol}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Polytonic keys, which phones lack. The upper row changes the letter before the caret. */
export function GreekKeys({ onEdit, trailing }: Props & { trailing?: ReactNode }): ReactNode {
  const { t } = useTranslation("capture");
  const { colors } = useTheme();
  const modifierKeys = MODIFIER_KEYS.map(([modifier, symbol]) => ({
    symbol,
    label: t(`greekKeys.${modifier}`),
    edit: createModification(modifier),
  }));
  const characterKeys = CHARACTER_KEYS.map((symbol) => ({
    symbol,
    label: symbol,
    edit: createInsertion(symbol),
  }));
  return (
    <View role="toolbar" aria-label={t("greekKeys.label")}>
      <KeyRow keys={modifierKeys} color={colors.accentSoft} onEdit={onEdit} />
      <View style={styles.characterRow}>
        <KeyRow keys={characterKeys} color={colors.surfaceMuted} onEdit={onEdit} />
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  characterRow: { flexDirection: "row" },
  key: { padding: 2 },
  keyCap: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.surface,
  },
  // Larger than reading text, so that the two breathings can be told apart.
  symbol: { fontSize: 24, lineHeight: 40 },
});
