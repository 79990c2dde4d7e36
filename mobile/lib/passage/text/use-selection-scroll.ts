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
  /** Jumps to a view of the content, keeping a selected word above the sheet. */
  jumpToView: (viewRef: RefObject<View | null>) => Promise<void>;
};

function measureBounds({ current: view }: RefObject<View | null>): Promise<Bounds | undefined> {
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

  function scrollBy(distance: number, animated: boolean): void {
    if (distance !== 0) scrollToOffset({ offset: scrollOffset.current + distance, animated });
  }

  function getBoundsAboveSheet(viewport: Bounds): Bounds {
    return { top: viewport.top + SPACING.sm, bottom: sheetTop - SPACING.sm };
  }

  async function scrollToSelection(): Promise<void> {
    const [viewport, first, selected = first, last] = await Promise.all(
      [viewportRef, anchors.first, anchors.selected, anchors.last].map(measureBounds),
    );
    if (!viewport || !selected) return;
    const highlighted = { top: (first ?? selected).top, bottom: (last ?? selected).bottom };
    scrollBy(getScrollDistance(selected, highlighted, getBoundsAboveSheet(viewport)), true);
  }

  async function jumpToView(viewRef: RefObject<View | null>): Promise<void> {
    const [viewport, target, selected] = await Promise.all(
      [viewportRef, viewRef, anchors.selected].map(measureBounds),
    );
    if (!viewport || !target) return;
    const distance = selected
      ? getScrollDistance(selected, target, getBoundsAboveSheet(viewport))
      : target.top - viewport.top;
    scrollBy(distance, false);
  }

  // A selection that exists at mount is handled by `jumpToView`, once the layout is known.
  const initialSelection = useRef(selection);
  const onSelectionChange = useEffectEvent(() => void scrollToSelection());
  useEffect(() => {
    if (selection && selection !== initialSelection.current) onSelectionChange();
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
