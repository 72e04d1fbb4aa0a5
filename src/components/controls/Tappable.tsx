import type { ReactNode } from 'react';
import { useRef } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'onPress'> {
  /** The accessible name. */
  label: string;
  /** Further taps are ignored while a returned promise is pending. */
  onPress: () => unknown;
}

export const Tappable = ({
  label,
  onPress,
  disabled,
  className = '',
  ...pressable
}: TappableProps): ReactNode => {
  const busy = useRef(false);
  const press = (): void => {
    if (busy.current) return;
    const work = onPress();
    if (!(work instanceof Promise)) return;
    busy.current = true;
    void work.finally(() => (busy.current = false));
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={`min-h-11 min-w-11 active:opacity-70 ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressable}
    />
  );
};
