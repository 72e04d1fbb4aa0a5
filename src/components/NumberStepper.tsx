import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber, parseTyped } from '@/helpers/format';

import { BlackInput } from './BlackInput';
import { GlyphButton } from './GlyphButton';
import { Words } from './Words';

interface NumberStepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  disabled?: boolean;
  onChange: (value: number) => void;
}

/** A number in a range, typed or stepped. What is typed counts as soon as it is valid. */
export const NumberStepper = ({
  label,
  value,
  min,
  max,
  step,
  disabled,
  onChange,
}: NumberStepperProps): ReactNode => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const inRange = (text: string): boolean =>
    parseTyped(text) >= min && parseTyped(text) <= max;
  const nudge = (by: number): void => {
    setTyped(null);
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
          value={typed ?? formatNumber(value, 4)}
          onChangeText={(text) => {
            setTyped(text);
            if (inRange(text)) onChange(parseTyped(text));
          }}
          onBlur={() => setTyped(null)}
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
      {typed !== null && !inRange(typed) && (
        <Words role="alert" kind="caption" tone="bad">
          {t('common.range', { min, max })}
        </Words>
      )}
    </View>
  );
};
