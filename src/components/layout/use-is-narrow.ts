import { useWindowDimensions } from 'react-native';

/** Tailwind's `sm`, under which a Page's lane runs along the bottom. */
const WIDE_FROM = 640;

export const useIsNarrow = (): boolean =>
  useWindowDimensions().width < WIDE_FROM;
