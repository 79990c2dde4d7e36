import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { RenewalSync } from "@/lib/plus/renewal-sync";
import { useSession } from "@/lib/store/use-session";

export function SignedInLayout(): ReactNode {
  const { status } = useSession();
  // The navigator removes this group one render after sign-out; its screens need a session.
  if (status !== "signed_in") return null;
  return (
    <>
      <RenewalSync />
      <Stack screenOptions={{ headerShown: false }} />
    </>
  );
}
