import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { Point } from './viewport';

export type UseWheel = (
  target: RefObject<View | null>,
  onZoom: (factor: number, focus: Point) => void,
) => void;

/** Phones pinch; only the web build has a wheel. */
export const useWheel: UseWheel = () => {};
