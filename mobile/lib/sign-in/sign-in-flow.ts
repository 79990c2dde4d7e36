import type { Session } from "@chiosa/contract";
import { createContext } from "react";
import { useRequiredContext } from "@/lib/contexts/use-required-context";

/** Why the student asked for a mail. The server treats all three alike. */
export type MailIntent = "signUp" | "magicLink" | "passwordReset";

export type SignInStep =
  | { name: "password"; email: string }
  | { name: "email" | "code"; email: string; intent: MailIntent }
  | { name: "newPassword"; session: Session };

type SignInFlow = {
  step: SignInStep;
  setStep: (step: SignInStep) => void;
  /** Continues after a mailed code or link was accepted. */
  completeMailProof: (session: Session) => Promise<void>;
};

export const SignInFlowContext = createContext<SignInFlow | null>(null);

export function useSignInFlow(): SignInFlow {
  return useRequiredContext(SignInFlowContext, "SignInFlowContext");
}
