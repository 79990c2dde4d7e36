import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SheetHost } from "@/lib/components/sheet-host";
import { ToastProvider } from "@/lib/components/toast-provider";
import { i18n } from "@/lib/i18n/i18n";
import { StoreProvider } from "@/lib/store/store-provider";
import { AppThemeProvider } from "./app-theme-provider";
import { RootNavigator } from "./root-navigator";

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <AppThemeProvider>
            <ToastProvider>
              <SheetHost>
                <RootNavigator />
              </SheetHost>
            </ToastProvider>
          </AppThemeProvider>
        </StoreProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
