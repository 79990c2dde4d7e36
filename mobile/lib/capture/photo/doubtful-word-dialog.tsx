import type { Language } from "@chiosa/grammar";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { Button } from "@/lib/components/button";
import { Dialog, DialogActions } from "@/lib/components/dialog";
import { TextField } from "@/lib/components/text-field";
import { ANCIENT_INPUT_PROPS } from "../editor/ancient-input-props";
import { GreekKeys } from "../editor/greek-keys";
import { useCaretEditing } from "../editor/use-caret-editing";
import type { DoubtfulWord } from "./doubtful-words";
import { WordImage } from "./word-image";

const IMAGE_HEIGHT = 64;

type Props = {
  word: DoubtfulWord;
  language: Language;
  onResolve: (spelling: string) => void;
  onClose: () => void;
};

function SpellingForm({ word, language, onResolve, onClose }: Props): ReactNode {
  const { t } = useTranslation(["capture", "common"]);
  const inputRef = useRef<TextInput>(null);
  const [spelling, setSpelling] = useState(word.span.text);
  const { selectionProps, applyEdit } = useCaretEditing(spelling, setSpelling, () =>
    inputRef.current?.focus(),
  );
  const submitSpelling = (): void => onResolve(spelling.trim());

  return (
    <>
      <TextField
        {...ANCIENT_INPUT_PROPS}
        {...selectionProps}
        ref={inputRef}
        label={t("doubtful.field")}
        value={spelling}
        onChangeText={setSpelling}
        onSubmitEditing={submitSpelling}
        returnKeyType="done"
        style={{ textAlign: "center" }}
      />
      {language === "grc" && <GreekKeys onEdit={applyEdit} />}
      <DialogActions>
        <Button variant="text" label={t("common:close")} onPress={onClose} />
        <Button
          label={t(spelling === word.span.text ? "doubtful.keep" : "doubtful.correct")}
          onPress={submitSpelling}
        />
      </DialogActions>
    </>
  );
}

export function DoubtfulWordDialog(props: Props): ReactNode {
  const { t } = useTranslation("capture");
  return (
    <Dialog title={t("doubtful.dialogTitle")} onClose={props.onClose}>
      <WordImage word={props.word} height={IMAGE_HEIGHT} />
      <SpellingForm key={props.word.span.start} {...props} />
    </Dialog>
  );
}
