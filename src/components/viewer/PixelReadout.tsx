import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Words } from '@/components/layout/Words';
import { explainFault } from '@/fits/fault';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { UNKNOWN } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import type { PixelReading } from '@/imaging/preview/read-pixel';
import { readPixel } from '@/imaging/preview/read-pixel';

import type { Point } from './canvas/viewport';

interface PixelReadoutProps {
  frame: Frame;
  pixel: Point;
  onClose: () => void;
}

/** Every digit of a count, and all that a float holds. */
const formatValue = (value: number): string =>
  Number.isNaN(value)
    ? UNKNOWN
    : String(Number.isInteger(value) ? value : Number(value.toPrecision(7)));

const describe = ({ values, channel }: PixelReading): string =>
  values
    .map((value, plane) => {
      const colour = values.length > 1 ? plane : channel;
      return (colour === null ? '' : `${'RGB'[colour]} `) + formatValue(value);
    })
    .join(' · ');

export const PixelReadout = ({
  frame,
  pixel: { x, y },
  onClose,
}: PixelReadoutProps): ReactNode => {
  const { t } = useTranslation();
  const [reading, setReading] = useState<PixelReading | Phrase | null>(null);
  useEffect(() => {
    let isWanted = true;
    void withFrame(frame, (open) => readPixel(open, x, y))
      .catch(explainFault)
      .then((answer) => isWanted && setReading(answer));
    return () => void (isWanted = false);
  }, [frame, x, y]);

  if (!reading) return null;
  if ('key' in reading)
    return <InlineMessage phrase={reading} onDismiss={onClose} />;
  return (
    <View
      role="status"
      className="max-w-full flex-row items-center gap-3 self-center rounded-xl bg-card/90 pl-3"
    >
      <Words kind="caption" tone="dim">
        {t('viewer.pixel', { x: reading.column, y: reading.row })}
      </Words>
      <Words kind="strong" className="shrink">
        {describe(reading)}
      </Words>
      <GlyphButton
        icon="close"
        tone="dim"
        label={t('common.dismiss')}
        onPress={onClose}
        className="-ml-3"
      />
    </View>
  );
};
