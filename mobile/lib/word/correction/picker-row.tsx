import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Icon } from "@/lib/components/icon";
import { OptionSheet } from "@/lib/components/option-sheet";
import { Touchable } from "@/lib/components/touchable";
import { capitalize } from "@/lib/i18n/capitalize";
import { SPACING } from "@/lib/theme/theme";

type Props<Value> = {
  label: string;
  value: Value;
  options: readonly Value[];
  describeOption: (value: Value) => string;
  onChange: (value: Value) => void;
};

/** A labelled value that opens a sheet of choices. */
export function PickerRow<Value>({
  label,
  value,
  options,
  describeOption,
  onChange,
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const title = capitalize(label);

  return (
    <>
      <Touchable
        aria-label={`${title}: ${describeOption(value)}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <View style={styles.texts}>
          <AppText color="textMuted">{title}</AppText>
          <AppText variant="bodyStrong">{describeOption(value)}</AppText>
        </View>
        <Icon name="dropdown" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options.map((option) => ({
            label: describeOption(option),
            isSelected: option === value,
            onPress: () => onChange(option),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: SPACING.md, paddingLeft: SPACING.lg },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});
