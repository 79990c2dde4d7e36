import type { ReactNode } from "react";
import { Screen } from "@/lib/components/screen";
import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { NewPasswordStep } from "./new-password-step";
import { PasswordStep } from "./password-step";
import { useSignInFlow } from "./sign-in-flow";

export function SignInScreen(): ReactNode {
  const { step } = useSignInFlow();
  return (
    <Screen width="narrow">
      {step.name === "password" && <PasswordStep email={step.email} />}
      {step.name === "email" && <EmailStep email={step.email} intent={step.intent} />}
      {step.name === "code" && <CodeStep email={step.email} intent={step.intent} />}
      {step.name === "newPassword" && <NewPasswordStep session={step.session} />}
    </Screen>
  );
}
