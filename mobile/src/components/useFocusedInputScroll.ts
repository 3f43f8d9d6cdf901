import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { TextInput, type LayoutChangeEvent, type View } from 'react-native';

import { INPUT_CLEARANCE } from './ScrollContent';

interface FocusedInputScroll {
  scrollRef: RefObject<BottomSheetScrollViewMethods | null>;
  contentRef: RefObject<View | null>;
  /** The scroll view's `onLayout`. */
  revealFocusedInput: (event: LayoutChangeEvent) => void;
}

/** A sheet too tall to fit above the keyboard shrinks its scroll view, but does not scroll it. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = top + height + INPUT_CLEARANCE - layout.height;
      if (y > 0) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return { scrollRef, contentRef, revealFocusedInput };
}
