import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { TextInput } from 'react-native';

import { colours } from '@/helpers/theme';

export const BlackInput = ({
  label,
  className = '',
  ...input
}: TextInputProps & { label: string }): ReactNode => (
  <TextInput
    aria-label={label}
    autoCorrect={false}
    selectTextOnFocus
    returnKeyType="done"
    keyboardAppearance="dark"
    // In landscape, Android would cover the screen with a bright editor.
    disableFullscreenUI
    cursorColor={colours.good}
    maxFontSizeMultiplier={1.4}
    className={`h-12 min-w-0 rounded-lg border border-raised bg-black px-3 text-[16px] text-ink ${className}`}
    {...input}
  />
);
