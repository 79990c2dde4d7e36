import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, type LayoutChangeEvent } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Icon } from "@/lib/components/icon";
import { Touchable } from "@/lib/components/touchable";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";

const CURRENT_STEP_OFFSET = 160;
const OUTCOME_ICONS = { success: "check", warning: "warning", danger: "close" } as const;

export type Step = { label: string; outcome?: keyof typeof OUTCOME_ICONS };
type Props = { steps: Step[]; currentIndex: number; onSelect: (index: number) => void };

/** The numbered sentences or questions of a session, each with its outcome. It mounts scrolled to the current one. */
export function StepStrip({ steps, currentIndex, onSelect }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  function revealStep({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - CURRENT_STEP_OFFSET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.steps}
    >
      {steps.map(({ label, outcome }, index) => {
        const isCurrent = index === currentIndex;
        const backgroundColor = outcome ? tones[outcome].background : colors.surface;
        return (
          <Touchable
            key={index}
            role="tab"
            aria-label={label}
            aria-selected={isCurrent}
            onPress={() => onSelect(index)}
            onLayout={isCurrent ? revealStep : undefined}
            style={[
              styles.step,
              { backgroundColor, borderColor: isCurrent ? colors.accent : backgroundColor },
            ]}
          >
            <AppText variant="captionStrong" color={outcome ?? "text"}>
              {index + 1}
            </AppText>
            {outcome && <Icon name={OUTCOME_ICONS[outcome]} size={14} color={colors[outcome]} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  steps: { gap: SPACING.sm },
  step: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.surface,
  },
});
