import { PortalHost } from "@rn-primitives/portal";
import {
  createContext,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useRequiredContext } from "@/lib/contexts/use-required-context";

const SheetCountContext = createContext<((delta: number) => void) | null>(null);

/** Shows the modal sheets above `children`, and keeps TalkBack out of `children` while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0,
  );
  return (
    <SheetCountContext value={changeSheetCount}>
      <View
        // A flattened view would reattach every native screen when the next prop changes.
        collapsable={false}
        importantForAccessibility={sheetCount > 0 ? "no-hide-descendants" : "auto"}
        style={styles.content}
      >
        {children}
      </View>
      <PortalHost />
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const changeSheetCount = useRequiredContext(SheetCountContext, "SheetCountContext");
  useEffect(() => {
    changeSheetCount(1);
    return () => changeSheetCount(-1);
  }, [changeSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
