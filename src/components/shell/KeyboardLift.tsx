import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import type { KeyboardEvent } from 'react-native';
import { Keyboard, TextInput, View } from 'react-native';

/** Room under a field for its error. */
const CLEARANCE = 24;

/**
 * Slides the app up until the focused field is above the keyboard. A landscape
 * keyboard leaves too little height to lay a screen out in.
 */
export const KeyboardLift = ({
  children,
}: {
  children: ReactNode;
}): ReactNode => {
  const [lift, setLift] = useState(0);
  useEffect(() => {
    const raise = ({ endCoordinates: { screenY } }: KeyboardEvent): void =>
      TextInput.State.currentlyFocusedInput()?.measureInWindow(
        (_x, y, _width, height) => {
          // An undocked keyboard reports a top of 0.
          const hidden = screenY > 0 ? y + height + CLEARANCE - screenY : -lift;
          setLift(Math.max(0, lift + hidden));
        },
      );
    const lower = (): void => setLift(0);
    // Android tells only afterwards; iOS also before, when the focus may not be known yet.
    const listeners = [
      Keyboard.addListener('keyboardWillShow', raise),
      Keyboard.addListener('keyboardDidShow', raise),
      Keyboard.addListener('keyboardWillHide', lower),
      Keyboard.addListener('keyboardDidHide', lower),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, [lift]);

  return (
    <View
      testID="lifted"
      collapsable={false}
      style={{ flex: 1, transform: [{ translateY: -lift }] }}
    >
      {children}
    </View>
  );
};
