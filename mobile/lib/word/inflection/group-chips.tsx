import { formatTag, type Language } from "@chiosa/grammar";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { Chip } from "@/lib/components/chip";
import { SPACING } from "@/lib/theme/theme";
import { describeHeading, type FormGroup } from "./table-layout";

/** Leaves part of the previous chip in view, which shows that the row scrolls. */
const OPEN_CHIP_OFFSET = 96;

type Props = {
  language: Language;
  groups: FormGroup[];
  openGroup: FormGroup | undefined;
  onChoose: (tag: string) => void;
};

/** One row of moods, tenses or degrees, initially scrolled to the open one. */
export function GroupChips({ language, groups, openGroup, onChoose }: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);

  function scrollToOpenChip(group: FormGroup, { nativeEvent }: LayoutChangeEvent): void {
    if (group !== openGroup) return;
    scrollRef.current?.scrollTo({ x: nativeEvent.layout.x - OPEN_CHIP_OFFSET, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {groups.map((group) => (
        <View key={formatTag(group.features)} onLayout={(event) => scrollToOpenChip(group, event)}>
          <Chip
            label={describeHeading(language, group.features)}
            isSelected={group === openGroup}
            onPress={() => onChoose(formatTag(group.features))}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
