import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from 'app/components/drawing/plane';

/** Returns a view's size, which is null until its first layout, and the view's `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports a size of zero.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, updateSize];
}
