import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { RADIUS, SPACING, type TextVariant } from "@/lib/theme/theme";
import { AppText } from "./app-text";

type InputProps = TextInputProps & { variant?: TextVariant; ref?: Ref<TextInput> };

/** A themed input without label or border, for a search pill or a docked field. */
export function BareTextInput({ variant = "body", style, ...props }: InputProps): ReactNode {
  const { colors, colorScheme, text } = useTheme();
  const { lineHeight, ...font } = text[variant];
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      {...props}
      // A line height pushes single-line text off centre on iOS.
      style={[
        styles.input,
        font,
        { color: colors.text },
        props.multiline && { lineHeight, textAlignVertical: "top" },
        style,
      ]}
    />
  );
}

export type TextFieldProps = InputProps & {
  label: string;
  errorMessage?: string | null;
  trailing?: ReactNode;
};

export function TextField({
  label,
  errorMessage,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color={isFocused ? "accent" : "textMuted"}>
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.danger : validBorderColor,
          },
        ]}
      >
        <BareTextInput
          aria-label={label}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.surface },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: SPACING.md,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
