import type { Session } from "@chiosa/contract";
import { Stack } from "expo-router";
import { useState, type ReactNode } from "react";
import { useSession } from "@/lib/store/use-session";
import { SignInFlowContext, type SignInStep } from "./sign-in-flow";

/** Holds the flow above both routes, so that a tapped link continues what the form began. */
export function SignedOutLayout(): ReactNode {
  const { startSession } = useSession();
  const [step, setStep] = useState<SignInStep>({ name: "password", email: "" });

  async function completeMailProof(session: Session): Promise<void> {
    const intent = "intent" in step ? step.intent : undefined;
    const shouldOfferPassword =
      intent === "passwordReset" || (intent !== "magicLink" && !session.account.hasPassword);
    if (shouldOfferPassword) setStep({ name: "newPassword", session });
    else await startSession(session);
  }

  return (
    <SignInFlowContext value={{ step, setStep, completeMailProof }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="sign-in" />
      </Stack>
    </SignInFlowContext>
  );
}
