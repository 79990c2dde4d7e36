import type { TutorMessage } from "@chiosa/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { ProvenanceBadge } from "@/lib/components/badge";
import { Button } from "@/lib/components/button";
import { Notice } from "@/lib/components/notice";
import { useTheme } from "@/lib/contexts/theme-context";
import { RADIUS, SPACING } from "@/lib/theme/theme";
import type { TutorChat } from "./use-tutor-chat";

function MessageBubble({
  sender,
  text,
}: {
  sender: TutorMessage["role"];
  text: string;
}): ReactNode {
  const { colors } = useTheme();
  const isOwn = sender === "user";
  return (
    <View
      style={[
        styles.bubble,
        isOwn ? styles.question : styles.answer,
        { backgroundColor: isOwn ? colors.accent : colors.surface },
      ]}
    >
      <AppText selectable color={isOwn ? "onAccent" : "text"}>
        {text}
      </AppText>
      {!isOwn && <ProvenanceBadge provenance="generated" />}
    </View>
  );
}

export function ChatTranscript({ chat, canAsk }: { chat: TutorChat; canAsk: boolean }): ReactNode {
  const { t } = useTranslation(["tutor", "common"]);
  const { messages, openQuestion, partialAnswer, isStreaming } = chat;
  const bubbles: Pick<TutorMessage, "role" | "text">[] = [...messages];
  if (openQuestion) bubbles.push({ role: "user", text: openQuestion.text });
  if (openQuestion && (isStreaming || partialAnswer !== "")) {
    bubbles.push({ role: "assistant", text: partialAnswer || t("generating") });
  }

  return (
    <>
      {/* Keyed by position, so that a bubble stays mounted when its message is stored. */}
      {bubbles.map(({ role, text }, index) => (
        <MessageBubble key={index} sender={role} text={text} />
      ))}
      {openQuestion && !isStreaming && (
        <Notice tone="warning" title={chat.errorMessage ?? undefined} message={t("interrupted")}>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              icon="retry"
              label={t("common:retry")}
              disabled={!canAsk}
              onPress={chat.retryQuestion}
            />
            <Button variant="text" label={t("discard")} onPress={chat.discardQuestion} />
          </View>
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "90%",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
  },
  question: { alignSelf: "flex-end", borderBottomRightRadius: RADIUS.small },
  answer: { alignSelf: "flex-start", borderBottomLeftRadius: RADIUS.small },
  actions: { flexDirection: "row", flexWrap: "wrap" },
});
