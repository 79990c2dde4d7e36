import type { ComponentProps, ReactNode } from "react";
import { Text } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { useTheme } from "@/lib/contexts/theme-context";
import { ANCIENT_FONTS } from "@/lib/theme/theme";
import type { Excerpt } from "./search/excerpt";

type Props = Pick<ComponentProps<typeof AppText>, "numberOfLines"> & {
  /** Its highlights are in ascending order and do not overlap. */
  excerpt: Excerpt;
  /** The text is Latin or Greek. */
  isAncient: boolean;
};

export function HighlightedText({ excerpt, isAncient, numberOfLines }: Props): ReactNode {
  const { text, highlights } = excerpt;
  const { colors } = useTheme();
  const highlightStyle = [
    { color: colors.accent, backgroundColor: colors.accentSoft },
    isAncient ? { fontFamily: ANCIENT_FONTS.bold } : { fontWeight: "600" as const },
  ];
  return (
    <AppText variant={isAncient ? "ancientSmall" : "body"} numberOfLines={numberOfLines}>
      {highlights.flatMap(({ start, end }, index) => [
        text.slice(highlights[index - 1]?.end, start),
        <Text key={start} style={highlightStyle}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(highlights.at(-1)?.end)}
    </AppText>
  );
}
