import {useCallback, useRef} from 'react';
import type {RefObject} from 'react';
import type {TextInput, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

interface InputScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view that starts at the top of the scrolling content. */
  contentRef: RefObject<View | null>;
  /** Scrolls by the shortest distance that makes `input` visible. */
  scrollToInput: (input: TextInput | null) => Promise<void>;
}

/** Room for a field's label and the line of text below it. */
const CLEARANCE = 32;

export function useInputScroller(): InputScroller {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToInput = useCallback(async (input: TextInput | null) => {
    const scrollView = scrollRef.current?.getNativeScrollRef();
    if (!input || !scrollView || !contentRef.current) {
      return;
    }
    const [viewport, content, field] = await Promise.all(
      [scrollView, contentRef.current, input].map(measureEdges),
    );
    const offset = viewport.top - content.top;
    const minOffset = offset + field.bottom + CLEARANCE - viewport.bottom;
    const maxOffset = offset + field.top - CLEARANCE - viewport.top;
    const targetOffset = Math.max(minOffset, Math.min(offset, maxOffset), 0);
    if (targetOffset !== offset) {
      scrollRef.current?.scrollTo({y: targetOffset});
    }
  }, []);

  return {scrollRef, contentRef, scrollToInput};
}

function measureEdges(
  view: Pick<View, 'measureInWindow'>,
): Promise<{top: number; bottom: number}> {
  return new Promise(resolve =>
    view.measureInWindow((_left, top, _width, height) =>
      resolve({top, bottom: top + height}),
    ),
  );
}
