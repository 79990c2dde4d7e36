import type { Account, Passage } from "@chiosa/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { render, screen, userEvent } from "@testing-library/react-native";
import { randomUUID } from "expo-crypto";
import { getNetworkStateAsync } from "expo-network";
import { getMockContext } from "expo-router/testing-library";
import { ExpoRoot } from "expo-router";
import { ServicesContext } from "@/lib/contexts/services-context";
import type { Api } from "@/lib/services/api";
import { createPhoneServices } from "@/lib/services/phone-services";
import type { Services } from "@/lib/services/services";
import { createQueryClient } from "@/lib/store/query-client";
import { createSessionManager } from "@/lib/store/session-manager";
import {
  createFixedApi,
  FIXED_ACCOUNT,
  FIXED_TOKEN,
  type FixedApiSwitches,
} from "../../dev/app/fixed-api";
import { createFixedTextReader } from "../../dev/app/fixed-text-reader";
import { SAMPLE_TEXTS } from "../../dev/samples";

type RenderOptions = {
  url?: string;
  /** Null starts signed out. */
  account?: Account | null;
  /** Already on the server and synced to the device. */
  passages?: Passage[];
  isOffline?: boolean;
  api?: Partial<Api>;
  switches?: FixedApiSwitches;
  services?: Partial<Services>;
};

async function storeSyncedSession(services: Services, account: Account) {
  const manager = createSessionManager({
    ...services,
    queryClient: createQueryClient(),
    createId: randomUUID,
  });
  await manager.open();
  await manager.startSession({ token: FIXED_TOKEN, account });
  await manager.getUserSession()!.engine.runCycle();
  await manager.close();
}

/** Renders the whole app at `url` on the production services, with the fixed API and text reader. */
export async function renderApp({
  url = "/",
  account = FIXED_ACCOUNT,
  passages,
  isOffline = false,
  ...overrides
}: RenderOptions = {}) {
  const switches: FixedApiSwitches = {};
  const api = createFixedApi({ account: account ?? FIXED_ACCOUNT, passages, switches });
  const services: Services = {
    ...createPhoneServices(),
    createApi: () => api,
    textReader: createFixedTextReader(SAMPLE_TEXTS[0]),
    billing: null,
  };
  await AsyncStorage.clear();
  await services.tokenStore.clearToken();
  if (account) await storeSyncedSession(services, account);

  Object.assign(api, overrides.api);
  Object.assign(switches, overrides.switches);
  Object.assign(services, overrides.services);
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: !isOffline });
  render(
    <ServicesContext value={services}>
      <ExpoRoot context={getMockContext("mobile/app")} location={url} />
    </ServicesContext>,
  );
  return { api, services, switches };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function pressRadio(name: string) {
  await userEvent.press(await screen.findByRole("radio", { name }));
}
