import type { ReactNode } from 'react';
import { View } from 'react-native';

interface UnderDialogProps {
  covered: boolean;
  children: ReactNode;
}

/** What a dialog or sheet may cover, which screen readers then skip. */
export const UnderDialog = ({
  covered,
  children,
}: UnderDialogProps): ReactNode => (
  // Flattened while in view, it would take its native children off the screen at each change.
  <View collapsable={false} className="flex-1" aria-hidden={covered}>
    {children}
  </View>
);
