import {useCallback, useRef} from 'react';
import type {RefObject} from 'react';
import type {TextInput, View} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';

interface InputScroller {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view that starts at the top of the scrolling content. */
  contentRef: RefObject<View | null>;
  /** Scrolls down if `input` lies below the visible part of the content. */
  scrollToInput: (input: TextInput | null) => Promise<void>;
}

/** Room for the line of text below a field. */
const BOTTOM_CLEARANCE = 32;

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
    const overflow = field.bottom + BOTTOM_CLEARANCE - viewport.bottom;
    if (overflow > 0) {
      scrollRef.current?.scrollTo({y: viewport.top - content.top + overflow});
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
