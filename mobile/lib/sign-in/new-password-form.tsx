import { LIMITS, newPasswordSchema, type RouteRequest } from "@chiosa/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { AppText } from "@/lib/components/app-text";
import { Button } from "@/lib/components/button";
import { ErrorNotice } from "@/lib/components/notice";
import { useAsyncAction } from "@/lib/hooks/use-async-action";
import { PasswordField } from "./credential-fields";

const formSchema = z.object({ currentPassword: z.string(), password: newPasswordSchema });

type Props = {
  asksCurrentPassword?: boolean;
  disabled?: boolean;
  onSubmit: (request: RouteRequest<"setPassword">) => Promise<void>;
};

export function NewPasswordForm({ asksCurrentPassword, disabled, onSubmit }: Props): ReactNode {
  const { t } = useTranslation("signIn");
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: "", password: "" },
  });
  const saving = useAsyncAction(
    handleSubmit(({ password, currentPassword }) =>
      onSubmit({ body: { password, currentPassword: currentPassword || undefined } }),
    ),
  );

  return (
    <>
      {asksCurrentPassword && (
        <>
          <PasswordField
            control={control}
            name="currentPassword"
            label={t("newPassword.current")}
            autoComplete="current-password"
          />
          <AppText variant="caption" color="textMuted">
            {t("newPassword.currentHint")}
          </AppText>
        </>
      )}
      <PasswordField
        control={control}
        name="password"
        label={t("newPassword.label")}
        placeholder={t("newPassword.placeholder", { minLength: LIMITS.passwordMinLength })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => saving.run()}
      />
      <ErrorNotice message={saving.errorMessage} />
      <Button
        label={t("newPassword.submit")}
        onPress={saving.run}
        isLoading={saving.isPending}
        disabled={disabled}
      />
    </>
  );
}
