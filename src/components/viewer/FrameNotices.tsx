import type { ReactNode } from 'react';
import { useState } from 'react';

import { InlineMessage } from '@/components/layout/InlineMessage';
import { formatLevel } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';

import type { Preview } from './canvas/preview-cache';

const explainBlankPicture = ({ range, clipping }: Preview): Phrase | null => {
  if (!clipping || range.min < range.max) return null;
  return range.min === range.max
    ? { key: 'viewer.constant', values: { value: formatLevel(range.min) } }
    : { key: 'viewer.noValues' };
};

/** Why a picture may not look as expected. */
export const FrameNotices = ({ preview }: { preview: Preview }): ReactNode => {
  const [knowsXTrans, setKnowsXTrans] = useState(false);
  const blankPicture = explainBlankPicture(preview);
  return (
    <>
      {blankPicture && <InlineMessage tone="warn" phrase={blankPicture} />}
      {preview.frame.info.xTrans && !knowsXTrans && (
        <InlineMessage
          tone="warn"
          phrase={{ key: 'viewer.xTrans' }}
          onDismiss={() => setKnowsXTrans(true)}
        />
      )}
    </>
  );
};
