import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

import { Tappable } from './Tappable';

interface OptionBarProps<T> {
  /** The group's accessible name. */
  label: string;
  options: { value: T; label: string }[];
  value: T | null;
  onChange: (value: T) => void;
  disabled?: boolean;
  /** There may be more than fit on a line. */
  wraps?: boolean;
}

/** One of a few options, all in view. */
export const OptionBar = <T,>({
  label,
  options,
  value,
  onChange,
  disabled,
  wraps,
}: OptionBarProps<T>): ReactNode => (
  <View
    role="radiogroup"
    aria-label={label}
    className={`flex-row rounded-lg border border-raised bg-black p-px ${wraps ? 'flex-wrap justify-between' : 'flex-wrap sm:flex-nowrap'}`}
  >
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Tappable
          key={option.label}
          role="radio"
          aria-checked={chosen}
          label={option.label}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          className={`shrink flex-row items-center justify-center gap-1 rounded-md px-2 ${wraps ? '' : 'grow'} ${chosen ? 'bg-raised' : 'bg-black'}`}
        >
          {chosen && <Glyph name="check" size={14} tone="good" />}
          <Words
            kind="strong"
            tone={chosen ? 'ink' : 'dim'}
            className="shrink text-center"
          >
            {option.label}
          </Words>
        </Tappable>
      );
    })}
  </View>
);
