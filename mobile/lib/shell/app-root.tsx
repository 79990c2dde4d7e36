import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import type { ReactNode } from "react";
import { ServicesContext } from "@/lib/contexts/services-context";
import type { Services } from "@/lib/services/services";

void SplashScreen.preventAutoHideAsync();

const routeModules = require.context("../../app", true, /\.tsx$/);

/** The whole app. An entry point renders it with the services that it built. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeModules} />
    </ServicesContext>
  );
}
