import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import type { TextVariant } from "@/lib/theme/theme";

export type TextColor =
  "text" | "textMuted" | "accent" | "onAccent" | "success" | "warning" | "danger";

type Props = TextProps & { variant?: TextVariant; color?: TextColor; isCentered?: boolean };

export function AppText({
  variant = "body",
  color = "text",
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  return (
    <Text
      {...props}
      style={[
        theme.text[variant],
        { color: theme.colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
