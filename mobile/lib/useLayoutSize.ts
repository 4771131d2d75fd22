import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** The size of the view that receives `onLayout`. Null until it has one. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }

  return { size, onLayout };
}
