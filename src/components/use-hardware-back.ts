import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button closes what is open instead of leaving the screen. */
export const useHardwareBack = (onClose: () => void): void =>
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    }).remove;
  }, [onClose]);
