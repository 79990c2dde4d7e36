import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";
import { AppText } from "@/lib/components/app-text";
import { IconButton } from "@/lib/components/icon-button";
import { ErrorNotice, OfflineNotice } from "@/lib/components/notice";
import { BareTextInput } from "@/lib/components/text-field";
import { useTheme } from "@/lib/contexts/theme-context";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { useIsOnline } from "@/lib/store/use-is-online";
import { RADIUS, SPACING } from "@/lib/theme/theme";

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Turned off where the answer holds Latin or Greek. */
  autoCorrect?: boolean;
  /** Submitting is disabled until `value` passes it. */
  schema: z.ZodString;
  submitLabel: string;
  onSubmit: (text: string) => void;
  /** Shown while an answer is being sent. */
  pendingMessage?: string | null;
  errorMessage?: string | null;
  /** Replaces the submit button. */
  action?: ReactNode;
};

/** The field docked above the keyboard, with its round submit button. */
export function AnswerDock({
  label,
  value,
  onChangeText,
  autoCorrect,
  schema,
  submitLabel,
  onSubmit,
  pendingMessage,
  errorMessage,
  action,
}: Props): ReactNode {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const parsed = schema.safeParse(value);
  const validationMessage = value.trim() === "" ? undefined : parsed.error?.issues[0]?.message;
  useAnnouncement(pendingMessage);

  return (
    <View style={styles.dock}>
      {isOnline ? <ErrorNotice message={validationMessage ?? errorMessage} /> : <OfflineNotice />}
      {pendingMessage ? (
        <AppText aria-live="polite" variant="caption" color="textMuted">
          {pendingMessage}
        </AppText>
      ) : null}
      <View
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <BareTextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={value}
          onChangeText={onChangeText}
          autoCorrect={autoCorrect}
          readOnly={Boolean(pendingMessage)}
          style={styles.input}
        />
        {action ?? (
          <IconButton
            isFilled
            icon="send"
            label={submitLabel}
            isLoading={Boolean(pendingMessage)}
            disabled={!isOnline || !parsed.success}
            onPress={() => parsed.success && onSubmit(parsed.data)}
          />
        )}
      </View>
    </View>
  );
}

/** Replaces `AnswerDock` when there is nothing to type. */
export function ActionDock({ children }: PropsWithChildren): ReactNode {
  return <View style={[styles.dock, styles.actions]}>{children}</View>;
}

const styles = StyleSheet.create({
  dock: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  actions: { flexDirection: "row", flexWrap: "wrap" },
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
  input: { minHeight: 64, maxHeight: 160 },
});
