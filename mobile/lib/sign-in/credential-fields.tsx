import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormTextField, type FormTextFieldProps } from "@/lib/components/form-text-field";
import { IconButton } from "@/lib/components/icon-button";
import { useTheme } from "@/lib/contexts/theme-context";

export function EmailField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, "label">,
): ReactNode {
  const { t } = useTranslation("signIn");
  return (
    <FormTextField
      label={t("email")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation("signIn");
  const { colors } = useTheme();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? "passwordHidden" : "passwordShown"}
          label={t(isShown ? "hidePassword" : "showPassword")}
          color={colors.textMuted}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
