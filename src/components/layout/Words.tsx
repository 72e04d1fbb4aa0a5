import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from 'react-native';

import type { Tone } from '@/helpers/theme';

const KINDS = {
  figure: 'text-[34px] font-semibold leading-[38px]',
  verdict: 'text-lg font-semibold leading-6',
  title: 'text-xl font-semibold',
  heading: 'text-base font-semibold',
  strong: 'text-sm font-medium',
  body: 'text-sm',
  caption: 'text-xs',
};

const TONES: Record<Tone, string> = {
  ink: 'text-ink',
  dim: 'text-dim',
  good: 'text-good',
  warn: 'text-warn',
  bad: 'text-bad',
};

interface WordsProps extends TextProps {
  kind?: keyof typeof KINDS;
  tone?: Tone;
}

export const Words = ({
  kind = 'body',
  tone = 'ink',
  className = '',
  ...text
}: WordsProps): ReactNode => (
  <Text
    role={kind === 'title' || kind === 'heading' ? 'heading' : undefined}
    // A phone on its side has little height to give.
    maxFontSizeMultiplier={1.4}
    className={`min-w-0 ${KINDS[kind]} ${TONES[tone]} ${className}`}
    {...text}
  />
);
