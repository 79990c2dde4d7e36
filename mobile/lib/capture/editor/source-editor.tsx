import { LANGUAGES } from "@chiosa/grammar";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { FormTextField } from "@/lib/components/form-text-field";
import { IconButton } from "@/lib/components/icon-button";
import { Notice } from "@/lib/components/notice";
import { ScreenScroll } from "@/lib/components/screen";
import { SegmentedControl } from "@/lib/components/segmented-control";
import { TextField } from "@/lib/components/text-field";
import { useTheme } from "@/lib/contexts/theme-context";
import { SPACING } from "@/lib/theme/theme";
import { ANCIENT_INPUT_PROPS } from "./ancient-input-props";
import { GreekKeys } from "./greek-keys";
import { SourceProblemNotice } from "./source-problem-notice";
import { useCaretEditing } from "./use-caret-editing";
import { useIsKeyboardVisible } from "./use-is-keyboard-visible";
import type { SourceForm } from "./use-source-form";

type Props = {
  form: SourceForm;
  aboveText?: ReactNode;
  belowText?: ReactNode;
  belowDetails?: ReactNode;
  /** Docked under the form while the keyboard is closed. */
  actions: ReactNode;
};

/** The fields of a passage's source, shared by Capture and the edit screen. */
export function SourceEditor({
  form,
  aboveText,
  belowText,
  belowDetails,
  actions,
}: Props): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const { colors } = useTheme();
  const { control, values, lastPaste } = form;
  const {
    field: { ref: registerInput },
    fieldState,
  } = useController({ control, name: "sourceText" });
  const [isEditingText, setIsEditingText] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const showsGreekKeys = isEditingText && values.language === "grc";
  const { selectionProps, applyEdit } = useCaretEditing(values.sourceText, form.setText, () =>
    form.setFocus("sourceText"),
  );

  const stopEditing = useCallback(() => {
    setIsEditingText(false);
    Keyboard.dismiss();
  }, []);
  // Android's back button hides the keyboard but leaves the field focused.
  useEffect(() => {
    if (!isEditingText) return;
    const subscription = Keyboard.addListener("keyboardDidHide", stopEditing);
    return () => subscription.remove();
  }, [isEditingText, stopEditing]);

  return (
    <>
      <ScreenScroll>
        {aboveText}
        {lastPaste && lastPaste.omittedLines.length > 0 && (
          <Notice message={t("editor.omittedLines", { count: lastPaste.omittedLines.length })}>
            <AppText variant="captionStrong" numberOfLines={3}>
              {lastPaste.omittedLines.join(" · ")}
            </AppText>
            <Button
              variant="secondary"
              label={t("editor.restorePaste")}
              onPress={() => form.setText(lastPaste.uncleanedText)}
            />
          </Notice>
        )}
        <SegmentedControl
          label={t("editor.language")}
          options={LANGUAGES.map((value) => ({ value, label: t(`common:language.${value}`) }))}
          value={values.language}
          onChange={form.setLanguage}
        />
        <TextField
          {...ANCIENT_INPUT_PROPS}
          {...selectionProps}
          ref={registerInput}
          multiline
          scrollEnabled={false}
          autoFocus={values.sourceText === ""}
          label={t("editor.text")}
          placeholder={t("editor.placeholder")}
          value={values.sourceText}
          errorMessage={fieldState.error?.message}
          onChangeText={form.enterText}
          onFocus={() => setIsEditingText(true)}
          style={styles.text}
        />
        {belowText}
        <FormTextField
          control={control}
          name="title"
          label={t("editor.title")}
          returnKeyType="next"
          submitBehavior="submit"
          onFocus={() => setIsEditingText(false)}
          onSubmitEditing={() => form.setFocus("author")}
        />
        <FormTextField
          control={control}
          name="author"
          label={t("editor.author")}
          autoCapitalize="words"
          returnKeyType="done"
          onFocus={() => setIsEditingText(false)}
        />
        {belowDetails}
      </ScreenScroll>
      <View style={[styles.dock, { borderColor: colors.hairline }]}>
        {showsGreekKeys && (
          <GreekKeys
            onEdit={applyEdit}
            trailing={
              <IconButton icon="keyboardClose" label={t("editor.done")} onPress={stopEditing} />
            }
          />
        )}
        {isKeyboardVisible && !showsGreekKeys && (
          <Button
            variant="text"
            label={t("editor.done")}
            onPress={stopEditing}
            style={styles.doneButton}
          />
        )}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={isKeyboardVisible && styles.hidden}
          contentContainerStyle={styles.actions}
        >
          <SourceProblemNotice form={form} />
          {actions}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 184 },
  // With large text the notices and buttons scroll, and leave room for the form.
  dock: { maxHeight: "55%", padding: SPACING.xs, borderTopWidth: StyleSheet.hairlineWidth },
  doneButton: { alignSelf: "flex-end" },
  actions: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  hidden: { display: "none" },
});
