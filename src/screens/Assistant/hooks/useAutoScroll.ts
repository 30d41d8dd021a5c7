import { type RefObject, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { FlatList, ScrollViewProps } from 'react-native';

interface AutoScroll {
  isScrolledUp: boolean;
  scrollToEnd: () => void;
  /** Keeps the position when content that the user asked for is about to expand. */
  pauseScrolling: () => void;
  listProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onScrollBeginDrag' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
}

const END_THRESHOLD = 4;

/** Keeps a growing list at its end, except between the user scrolling up and the next item. */
export function useAutoScroll(listRef: RefObject<FlatList | null>, itemCount: number): AutoScroll {
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0 });
  const isPausedRef = useRef(false);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const pauseScrolling = useCallback(() => {
    isPausedRef.current = true;
  }, []);

  useLayoutEffect(() => {
    isPausedRef.current = false;
  }, [itemCount]);

  function getEndOffset(): number {
    return Math.max(0, metricsRef.current.contentHeight - metricsRef.current.viewportHeight);
  }

  // FlatList's own `scrollToEnd` uses the last row's height from before it grew.
  function scrollToEnd(): void {
    listRef.current?.scrollToOffset({ offset: getEndOffset(), animated: false });
  }

  function handleResize(heights: { contentHeight: number } | { viewportHeight: number }): void {
    const { offset } = Object.assign(metricsRef.current, heights);
    setIsScrolledUp(isPausedRef.current && getEndOffset() - offset > END_THRESHOLD);
    if (!isPausedRef.current) {
      scrollToEnd();
    }
  }

  return {
    isScrolledUp,
    scrollToEnd,
    pauseScrolling,
    listProps: {
      scrollEventThrottle: 16,
      onScrollBeginDrag: pauseScrolling,
      onLayout: ({ nativeEvent }) => handleResize({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => handleResize({ contentHeight }),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const endDistance = contentSize.height - layoutMeasurement.height - contentOffset.y;
        const hasMovedUp = contentOffset.y < metricsRef.current.offset;
        metricsRef.current.offset = contentOffset.y;
        isPausedRef.current = endDistance > END_THRESHOLD && (hasMovedUp || isPausedRef.current);
        setIsScrolledUp(isPausedRef.current);
      },
    },
  };
}
