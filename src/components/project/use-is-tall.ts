import { useWindowDimensions } from 'react-native';

/** A tablet shows all of a project at once; a phone on its side folds parts away. */
export const useIsTall = (): boolean => useWindowDimensions().height >= 640;
