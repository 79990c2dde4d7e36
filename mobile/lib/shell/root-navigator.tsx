import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { useSession } from "@/lib/store/use-session";
import { ANCIENT_FONT_ASSETS } from "@/lib/theme/font-assets";
import { StorageErrorScreen } from "./fallback-screens";

export function RootNavigator(): ReactNode {
  const { status, storageProblem } = useSession();
  const [areFontsLoaded, fontError] = useFonts({
    ...ANCIENT_FONT_ASSETS,
    ...MaterialCommunityIcons.font,
  });
  const isReady = status !== "loading" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (storageProblem) return <StorageErrorScreen problem={storageProblem} />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={status === "signed_in"}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === "signed_out"}>
        <Stack.Screen name="(signed-out)" />
      </Stack.Protected>
    </Stack>
  );
}
