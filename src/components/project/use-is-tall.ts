import { useWindowDimensions } from 'react-native';

/** A tablet shows all of a project at once. A phone on its side folds parts away, and so does a narrow window, where the lights take the upper half. */
export const useIsTall = (): boolean => {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= 640;
};
