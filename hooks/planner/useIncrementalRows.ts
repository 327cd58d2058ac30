import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const BATCH_ROW_COUNT = 15;
const LOOKAHEAD_VIEWPORT_COUNT = 3;
const SCROLL_EVENT_INTERVAL_MS = 100;

interface ScrollMetrics {
  offset: number;
  viewportHeight: number;
  contentHeight: number;
}

interface IncrementalRows {
  rowLimit: number;
  resetRowLimit(): void;
  scrollViewProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onLayout' | 'onContentSizeChange' | 'scrollEventThrottle'
  >;
}

/**
 * Mounts a long list in batches as its end approaches the viewport.
 * A virtualised list cannot be used, because the draggable phase cards must stay mounted.
 */
export function useIncrementalRows(totalRowCount: number): IncrementalRows {
  const [rowLimit, setRowLimit] = useState(BATCH_ROW_COUNT);
  const metrics = useRef<ScrollMetrics>({ offset: 0, viewportHeight: 0, contentHeight: 0 });

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metrics.current = { ...metrics.current, ...changes };
    const { offset, viewportHeight, contentHeight } = metrics.current;
    const isNearEnd = contentHeight - offset < viewportHeight * LOOKAHEAD_VIEWPORT_COUNT;
    if (isNearEnd && rowLimit < totalRowCount) startTransition(() => setRowLimit(rowLimit + BATCH_ROW_COUNT));
  }

  // A row that is added past the limit changes no scroll metric.
  const handleRowCountChange = useEffectEvent(() => updateMetrics({}));
  useEffect(() => handleRowCountChange(), [totalRowCount]);

  return {
    rowLimit,
    resetRowLimit: () => setRowLimit(BATCH_ROW_COUNT),
    scrollViewProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
    },
  };
}
