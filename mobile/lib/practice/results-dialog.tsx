import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Dialog } from "@/lib/components/dialog";
import { Owl } from "@/lib/components/owl";
import { getScoreTone } from "@/lib/theme/score-tone";

const OWL_MOODS = { success: "happy", warning: "attentive", danger: "reading" } as const;

type Props = PropsWithChildren<{
  title: string;
  score: number;
  maxScore: number;
  caption: string;
  onClose: () => void;
}>;

export function ResultsDialog({
  title,
  score,
  maxScore,
  caption,
  onClose,
  children,
}: Props): ReactNode {
  const tone = getScoreTone((100 * score) / maxScore);
  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        <Owl mood={OWL_MOODS[tone]} size={112} />
        <AppText variant="title" color={tone} isCentered style={styles.score}>
          {score}
          <AppText variant="heading" color="textMuted" style={styles.maxScore}>
            /{maxScore}
          </AppText>
        </AppText>
        <AppText color="textMuted" isCentered>
          {caption}
        </AppText>
      </View>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  score: { fontSize: 48, lineHeight: 60 },
  maxScore: { lineHeight: 60 },
});
