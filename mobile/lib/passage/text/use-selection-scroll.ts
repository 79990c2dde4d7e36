import { createRef, useEffect, useEffectEvent, useRef, useState, type RefObject } from "react";
import { useWindowDimensions, type ScrollViewProps, type View } from "react-native";
import { SPACING } from "@/lib/theme/theme";
import type { Selection } from "@/lib/word/selection";
import { useSheetHeight } from "@/lib/word/sheet-frame";
import { getScrollDistance, type Bounds } from "./scroll-distance";

/** `SentenceText` attaches these to the selected word and to the outermost highlighted words. */
export type HighlightAnchors = Record<"first" | "selected" | "last", RefObject<View | null>>;

type SelectionScroll = {
  anchors: HighlightAnchors;
  /** For a view that wraps the scroll view. */
  viewportRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">;
  /** Room after the content, so that the last words can scroll above the sheet. */
  paddingBottom: number;
  /** Jumps to the selection, or without one puts `view` at the top. */
  jumpToView: (view: View | null) => Promise<void>;
};

function measureBounds(view: View | null): Promise<Bounds | undefined> {
  return new Promise((resolve) => {
    if (view === null) resolve(undefined);
    else view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height }));
  });
}

/** Keeps the highlighted words of a scrolling text visible above the analysis sheet. */
export function useSelectionScroll(
  selection: Selection | null,
  scrollToOffset: (options: { offset: number; animated: boolean }) => void,
): SelectionScroll {
  const sheetHeight = useSheetHeight();
  const sheetTop = useWindowDimensions().height - sheetHeight;
  const viewportRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [anchors] = useState<HighlightAnchors>(() => ({
    first: createRef(),
    selected: createRef(),
    last: createRef(),
  }));

  async function scrollToSelection(animated: boolean): Promise<void> {
    const [viewport, first, selected = first, last] = await Promise.all(
      [viewportRef, anchors.first, anchors.selected, anchors.last].map(({ current }) =>
        measureBounds(current),
      ),
    );
    if (!viewport || !selected) return;
    const distance = getScrollDistance(
      selected,
      { top: (first ?? selected).top, bottom: (last ?? selected).bottom },
      { top: viewport.top + SPACING.sm, bottom: sheetTop - SPACING.sm },
    );
    if (distance !== 0) scrollToOffset({ offset: scrollOffset.current + distance, animated });
  }

  async function jumpToView(view: View | null): Promise<void> {
    if (selection) return scrollToSelection(false);
    const [viewport, target] = await Promise.all([viewportRef.current, view].map(measureBounds));
    if (!viewport || !target) return;
    scrollToOffset({ offset: scrollOffset.current + target.top - viewport.top, animated: false });
  }

  const onSelectionChange = useEffectEvent(() => void scrollToSelection(true));
  useEffect(() => {
    if (selection) onSelectionChange();
  }, [selection]);

  return {
    anchors,
    viewportRef,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll: (event) => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
    },
    paddingBottom: SPACING.lg + (selection ? sheetHeight : 0),
    jumpToView,
  };
}
