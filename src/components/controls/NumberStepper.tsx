import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';
import { formatNumber, parseTyped } from '@/helpers/format';

import { BlackInput } from './BlackInput';
import { GlyphButton } from './GlyphButton';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange: (value: number) => void;
  /** Hears whether the field shows a number that it has refused. */
  onRefused?: (isRefused: boolean) => void;
}

interface Typing {
  text: string;
  /** The value before the first key. */
  from: number;
}

/**
 * A number in a range, typed or stepped. What is typed counts as soon as it is
 * valid, since a phone's buttons take no focus from a field. A refused number
 * puts the earlier value back, so the 2 on the way to 25 does not stay.
 */
export const NumberStepper = ({
  label,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
  onRefused,
}: NumberStepperProps): ReactNode => {
  const { t } = useTranslation();
  const [typing, setTyping] = useState<Typing | null>(null);
  const inRange = (text: string): boolean =>
    parseTyped(text) >= min && parseTyped(text) <= max;
  const isRefused = typing !== null && !inRange(typing.text);
  useEffect(() => {
    if (!isRefused) return;
    onRefused?.(true);
    return () => onRefused?.(false);
  }, [isRefused, onRefused]);

  const type = (text: string): void => {
    const from = typing?.from ?? value;
    const next = inRange(text) ? parseTyped(text) : from;
    setTyping({ text, from });
    if (next !== value) onChange(next);
  };
  const nudge = (by: number): void => {
    setTyping(null);
    onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(4)))));
  };
  const button = 'w-12 bg-raised';
  return (
    <View className="gap-1">
      <View className="flex-row gap-1.5">
        <GlyphButton
          icon="minus"
          label={t('common.less', { label })}
          disabled={disabled || value <= min}
          onPress={() => nudge(-step)}
          className={button}
        />
        <BlackInput
          label={label}
          inputMode="decimal"
          readOnly={disabled}
          value={typing?.text ?? formatNumber(value, 4)}
          onChangeText={type}
          onBlur={() => isRefused || setTyping(null)}
          className="flex-1 text-center"
        />
        <GlyphButton
          icon="plus"
          label={t('common.more', { label })}
          disabled={disabled || value >= max}
          onPress={() => nudge(step)}
          className={button}
        />
      </View>
      {isRefused && (
        <Words role="alert" kind="caption" tone="bad">
          {t('common.range', { min, max })}
        </Words>
      )}
    </View>
  );
};
