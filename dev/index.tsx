import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppRoot } from "@/lib/shell/app-root";
import { DevOverlay } from "./app/dev-overlay";
import { createDevServices } from "./app/dev-services";

const { services, TextReaderHost } = createDevServices();

function DevApp(): ReactNode {
  return (
    <SafeAreaProvider>
      {TextReaderHost && <TextReaderHost />}
      <AppRoot services={services} />
      <DevOverlay />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
