import type { PropsWithChildren, ReactNode } from "react";
import { ScreenScroll } from "@/lib/components/screen";
import { ScreenTitle, TopBar } from "@/lib/components/top-bar";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";

type Props = PropsWithChildren<{ title: string; subtitle: string; onBack: () => void }>;

export function StepLayout({ title, subtitle, onBack, children }: Props): ReactNode {
  useHardwareBack(onBack);
  return (
    <>
      <TopBar onBack={onBack} />
      <ScreenScroll>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScreenScroll>
    </>
  );
}
