import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { Notice } from "@/lib/components/notice";
import { Sheet } from "@/lib/components/sheet";
import { useToast } from "@/lib/contexts/toast-context";
import { formatDate } from "@/lib/i18n/format-date";
import { selectEntriesById } from "@/lib/store/selectors";
import { useUserSelector, useUserSession } from "@/lib/store/store-context";
import { outboxSlice } from "@/lib/store/user-slices";
import { getTypedText, type Mutation, type RefusedMutation } from "@/lib/sync/mutation";
import { SPACING } from "@/lib/theme/theme";
import { getDisplayTitle } from "../display-title";

function MutationSummary({ mutation }: { mutation: Mutation }): ReactNode {
  const { t } = useTranslation("library");
  const { passageId, type, createdAt } = mutation;
  const entry = useUserSelector(
    (state) => selectEntriesById(state).get(passageId) ?? state.catalog.entries[passageId],
  );
  return (
    <View>
      <AppText variant="bodyStrong">
        {entry ? getDisplayTitle(entry) : t("sync.deletedPassage")}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t(`sync.mutation.${type}`)} · {formatDate(createdAt, "dateTime")}
      </AppText>
    </View>
  );
}

function Refusal({ mutation, message }: RefusedMutation): ReactNode {
  const { t } = useTranslation("library");
  const { showToast, showError } = useToast();
  const { store } = useUserSession();
  const text = getTypedText(mutation);
  const copyText = (): void =>
    void setStringAsync(text).then(() => showToast(t("sync.copied")), showError);

  return (
    <View style={styles.refusal}>
      <MutationSummary mutation={mutation} />
      <Notice tone="danger" title={message} message={t("sync.refusedHint")} />
      <AppText selectable>{text}</AppText>
      <View style={styles.actions}>
        <Button variant="secondary" label={t("sync.copy")} onPress={copyText} />
        <Button
          variant="text"
          label={t("sync.dismiss")}
          onPress={() => store.dispatch(outboxSlice.actions.dismissRefusal(mutation.id))}
        />
      </View>
    </View>
  );
}

export function OutboxSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("library");
  const { pending, refused } = useUserSelector((state) => state.outbox);
  const deferralMessage = useUserSelector((state) => state.syncStatus.deferralMessage);
  return (
    <Sheet title={t("sync.sheetTitle")} onClose={onClose}>
      <View style={styles.body}>
        {refused.map((refusal) => (
          <Refusal key={refusal.mutation.id} {...refusal} />
        ))}
        {pending.length > 0 && (
          <Notice
            icon="sync"
            title={deferralMessage ?? undefined}
            message={t("sync.pendingHint")}
          />
        )}
        {pending.map((mutation) => (
          <MutationSummary key={mutation.id} mutation={mutation} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  refusal: { gap: SPACING.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
