import type { PropsWithChildren, ReactNode } from "react";
import { Screen, ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";

export function SettingsPage({
  title,
  subtitle,
  children,
}: PropsWithChildren<{ title: string; subtitle?: string }>): ReactNode {
  return (
    <Screen>
      <TopBar />
      <ScreenScroll tabIndex={0}>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScreenScroll>
    </Screen>
  );
}
