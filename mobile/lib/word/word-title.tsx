import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { ANCIENT_FONTS } from "@/lib/theme/theme";
import type { AnalyzedWord } from "./analyzed-word";

/** The word as written, with a hyphen and the accent color between stem and ending. */
export function WordTitle({ word }: { word: AnalyzedWord }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(word.surface);
  return (
    <AppText
      role="heading"
      aria-label={word.surface}
      aria-live="polite"
      variant="ancientTitle"
      style={{ flexShrink: 1 }}
    >
      {word.members.map(({ index, surface, endingStart }, position) => {
        const stem = surface.slice(0, endingStart || undefined);
        const ending = surface.slice(stem.length);
        return (
          <Fragment key={index}>
            {position > 0 && " "}
            {stem}
            {ending !== "" && (
              <Text style={{ color: colors.accent }}>
                <Text style={{ fontFamily: ANCIENT_FONTS.regular }}>-</Text>
                {ending}
              </Text>
            )}
          </Fragment>
        );
      })}
    </AppText>
  );
}
