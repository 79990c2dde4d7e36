import { configureStore } from "@reduxjs/toolkit";
import { QueryClientProvider } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useState, useSyncExternalStore, type ReactNode } from "react";
import { Provider } from "react-redux";
import { useServices } from "@/lib/contexts/services-context";
import { readDeviceConditions, watchDeviceConditions } from "./device-conditions";
import { createQueryClient } from "./query-client";
import { createSessionManager } from "./session-manager";
import { SessionManagerContext, UserSessionContext } from "./store-context";
import { USER_REDUCERS } from "./user-slices";

/** Keeps the component tree, and so the navigators, the same before and after the first sign-in. */
const EMPTY_USER_STORE = configureStore({ reducer: USER_REDUCERS });

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  const [manager] = useState(() =>
    createSessionManager({ ...services, queryClient, createId: randomUUID }),
  );
  const session = useSyncExternalStore(
    (listener) => manager.deviceStore.subscribe(listener),
    manager.getUserSession,
  );

  useEffect(() => {
    const stopWatching = watchDeviceConditions(manager.setConditions);
    void manager.open(readDeviceConditions());
    return () => {
      stopWatching();
      void manager.close();
    };
  }, [manager]);

  return (
    <SessionManagerContext value={manager}>
      <UserSessionContext value={session}>
        <QueryClientProvider client={queryClient}>
          <Provider store={session?.store ?? EMPTY_USER_STORE}>{children}</Provider>
        </QueryClientProvider>
      </UserSessionContext>
    </SessionManagerContext>
  );
}
