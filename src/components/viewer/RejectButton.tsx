import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { FileName } from '@/components/files/FileName';
import { Glyph } from '@/components/layout/Glyph';
import { useAnnouncement } from '@/components/layout/use-announcement';
import { Words } from '@/components/layout/Words';
import { DOUBLE_TAP_MS } from '@/helpers/double-tap';

import { PAD_FILL, PAD_KEY } from './PadButton';
import type { NightFrame } from './use-night-frames';

interface RejectButtonProps {
  frame: NightFrame;
  onTick: (fileId: string, ticked: boolean) => void;
  /** Stops Play, as soon as a finger lands. */
  onTouch: () => void;
}

export const RejectButton = ({
  frame: { id, ticked, locked },
  onTick,
  onTouch,
}: RejectButtonProps): ReactNode => {
  const { t } = useTranslation();
  const last = useRef({ id: '', at: 0 });
  const press = (): void => {
    onTouch();
    if (last.current.id === id && Date.now() - last.current.at < DOUBLE_TAP_MS)
      return;
    last.current = { id, at: Date.now() };
    onTick(id, !ticked);
  };
  const label = t(ticked ? 'viewer.reject' : 'viewer.keep');
  return (
    <Tappable
      label={label}
      disabled={locked}
      onPressIn={onTouch}
      onPress={press}
      className={`grow flex-row gap-1.5 px-2 py-2.5 ${PAD_KEY} ${PAD_FILL[ticked ? 'raised' : 'go']}`}
    >
      <Glyph name={ticked ? 'close' : 'undo'} size={20} />
      <Words kind="strong">{label}</Words>
    </Tappable>
  );
};

/** Names the frame, since it may have been rejected as it played past. */
export const RejectedPill = ({ name }: { name: string }): ReactNode => {
  const { t } = useTranslation();
  useAnnouncement(`${t('viewer.rejected')} ${name}`);
  return (
    <View
      role="status"
      className="max-w-full flex-row items-center gap-2 self-center rounded-full bg-stop px-4 py-1.5"
    >
      <Words kind="strong" className="shrink-0 font-semibold">
        {t('viewer.rejected')}
      </Words>
      <FileName name={name} kind="caption" className="shrink" />
    </View>
  );
};
