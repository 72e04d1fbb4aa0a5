import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button closes what is open instead of leaving the screen. */
export const useHardwareBack = (onClose: () => void): void => {
  const latest = useRef(onClose);
  useEffect(() => {
    latest.current = onClose;
  });
  // The newest listener is heard first, so listening anew would jump the dialog above.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      latest.current();
      return true;
    }).remove;
  }, []);
};
