import { tutorQuestionSchema, type Passage, type Sentence } from "@chiosa/contract";
import { useEffect, useEffectEvent, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Card, Divider } from "@/lib/components/card";
import { Chip } from "@/lib/components/chip";
import { IconButton } from "@/lib/components/icon-button";
import { DisclaimerNotice } from "@/lib/components/notice";
import { Owl } from "@/lib/components/owl";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { TopBar } from "@/lib/components/top-bar";
import { NoAnalysisScreen } from "@/lib/passage/passage-loader";
import type { PassageScreenProps } from "@/lib/passage/passage-route";
import { usePaywall } from "@/lib/plus/use-paywall";
import { ActionDock, AnswerDock } from "@/lib/practice/answer-dock";
import { useFormDraft } from "@/lib/store/use-form-draft";
import { useIsOnline } from "@/lib/store/use-is-online";
import { SPACING } from "@/lib/theme/theme";
import { findWord } from "@/lib/word/analyzed-word";
import { ChatTranscript } from "./chat-transcript";
import { buildWordQuestion, listSuggestedQuestions } from "./suggested-questions";
import { useTutorChat } from "./use-tutor-chat";

type Props = { passage: Passage; sentence: Sentence; tokenIndex: number | null };

function SentenceChat({ passage, sentence, tokenIndex }: Props): ReactNode {
  const { t } = useTranslation("tutor");
  const chat = useTutorChat(passage, sentence.id);
  const [typedText, setTypedText, clearTypedText] = useFormDraft(
    `${passage.id}/tutor/${sentence.id}`,
    "",
  );
  const { hasPlus, openPaywall } = usePaywall();
  const canAsk = useIsOnline() && hasPlus;
  const scrollRef = useRef<ScrollView>(null);

  const isEmpty = chat.messages.length === 0 && !chat.openQuestion;
  const word = findWord(sentence, tokenIndex);
  const wordQuestions = word ? [buildWordQuestion(t, passage.language, word)] : [];
  const suggestions =
    canAsk && !chat.openQuestion
      ? [...wordQuestions, ...listSuggestedQuestions(t, passage.language, sentence)].filter(
          (question) => !chat.messages.some(({ text }) => text === question),
        )
      : [];

  // The Word sheet's "Perché?" is already a question, so it is sent on arrival.
  const askWordQuestion = useEffectEvent(() => {
    const question = wordQuestions.find((text) => suggestions.includes(text));
    if (question) chat.askQuestion(question);
  });
  useEffect(() => askWordQuestion(), []);

  function askTypedQuestion(text: string): void {
    chat.askQuestion(text);
    clearTypedText();
  }

  return (
    <Screen>
      <TopBar title={t("title", { number: sentence.index + 1 })} />
      <Card style={styles.header}>
        <ScrollView tabIndex={0}>
          <AppText variant="ancientSmall">{sentence.original}</AppText>
        </ScrollView>
      </Card>
      <Divider />
      <ScreenScroll
        ref={scrollRef}
        tabIndex={0}
        onContentSizeChange={() => !isEmpty && scrollRef.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.conversation}
      >
        <DisclaimerNotice />
        {isEmpty && (
          <View style={styles.intro}>
            <Owl size={96} />
            <AppText variant="bodyStrong" isCentered>
              {t("intro")}
            </AppText>
          </View>
        )}
        <ChatTranscript chat={chat} canAsk={canAsk} />
        <View style={styles.suggestions}>
          {(isEmpty ? suggestions : suggestions.slice(0, 1)).map((question) => (
            <Chip key={question} label={question} onPress={() => chat.askQuestion(question)} />
          ))}
        </View>
      </ScreenScroll>
      {hasPlus ? (
        <AnswerDock
          label={t("questionLabel")}
          value={typedText}
          onChangeText={setTypedText}
          schema={tutorQuestionSchema}
          submitLabel={t("send")}
          onSubmit={askTypedQuestion}
          action={
            chat.isStreaming ? (
              <IconButton isFilled icon="stop" label={t("stop")} onPress={chat.stopAnswer} />
            ) : undefined
          }
        />
      ) : (
        <ActionDock>
          <Button
            icon="plus"
            label={t("upgrade")}
            onPress={() => openPaywall("feature")}
            style={styles.upgrade}
          />
        </ActionDock>
      )}
    </Screen>
  );
}

export function TutorScreen({
  passage,
  sentenceIndex = 0,
  tokenIndex,
}: PassageScreenProps): ReactNode {
  const sentence = passage.sentences[sentenceIndex];
  if (!sentence?.tokens.length) return <NoAnalysisScreen />;
  return (
    <SentenceChat
      key={sentence.id}
      passage={passage}
      sentence={sentence}
      tokenIndex={tokenIndex ?? null}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    maxHeight: "24%",
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.md,
  },
  conversation: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: 0 },
  intro: { flexGrow: 1, justifyContent: "center", gap: SPACING.sm },
  suggestions: { alignItems: "flex-end" },
  upgrade: { flexGrow: 1 },
});
