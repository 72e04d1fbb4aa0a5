import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { DotChip } from '@/components/layout/DotChip';
import type { FileRecord } from '@/stores/files.store';
import type { Ticks } from '@/stores/frame-list.store';
import { useSetting } from '@/stores/settings.store';

import type { Point } from './canvas/viewport';
import { Figures } from './Figures';
import { FrameNotices } from './FrameNotices';
import { ControlPanel } from './panel/ControlPanel';
import type { TypedValue } from './panel/ValueDialog';
import { PanelTabs } from './PanelTabs';
import { PixelReadout } from './PixelReadout';
import { Reading } from './Reading';
import { Refusal } from './Refusal';
import { Stage } from './Stage';
import { StepPad } from './StepPad';
import { isDoubtful, useNightFrames } from './use-night-frames';
import { usePlace } from './use-place';
import type { ViewedList } from './use-viewed-list';
import { ViewedPicture } from './ViewedPicture';

interface FrameStageProps {
  records: FileRecord[];
  ticks: Ticks | undefined;
  list: ViewedList;
  onType: (value: TypedValue) => void;
  /** Messages over the top of the picture. */
  children: ReactNode;
}

/** From this height a screen shows the night and the histogram together. */
const ROOM_FOR_BOTH = 600;

export const isPortrait = ({ width, height }: FileRecord['info']): boolean =>
  height > width;

/** All of the Viewer below its top bar. */
export const FrameStage = ({
  records,
  ticks,
  list: { stepping, record, shown, isReading, fault, retry, setArea },
  onType,
  children,
}: FrameStageProps): ReactNode => {
  const { t } = useTranslation();
  const { index, count, goTo, step } = stepping;
  const camera = usePlace(record.id, record.info);
  const turnPortrait = useSetting('turnPortrait');
  const { frames, first, setTicked } = useNightFrames(records, index, ticks);
  const { ticked, locked } = frames[index - first]!;
  const onGo = useCallback((to: number) => goTo(first + to), [goTo, first]);
  // A master or a stack, opened by itself, is in no list that could leave it out.
  const canReject =
    count > 1 ||
    !!ticks ||
    (!!record.lastOpenedAt && (record.info.combinedCount ?? 1) < 2);

  const [choice, setChoice] = useState({ isFolded: false, showsNight: false });
  const hasRoom = useWindowDimensions().height >= ROOM_FOR_BOTH;
  const nightAt =
    count < 2 ? null : hasRoom ? 'above' : choice.showsNight ? 'instead' : null;

  const [held, setHeld] = useState<Point | null>(null);
  const hold = useCallback((place: Point) => {
    const [x, y] = [Math.floor(place.x), Math.floor(place.y)];
    setHeld((now) => (now?.x === x && now.y === y ? now : { x, y }));
  }, []);
  const { width = 0, height = 0 } = shown?.preview.frame.info ?? {};
  const marked =
    held && held.x >= 0 && held.x < width && held.y >= 0 && held.y < height
      ? held
      : null;

  return (
    <Stage
      picture={(clear) =>
        shown && (
          <ViewedPicture
            {...{ camera, clear, marked }}
            preview={shown.preview}
            control={shown.control}
            turned={turnPortrait && isPortrait(shown.preview.frame.info)}
            onArea={setArea}
            onSwipe={step}
            onHold={hold}
          />
        )
      }
      left={
        !choice.isFolded && (
          <>
            {shown && (
              <Figures
                preview={shown.preview}
                fileId={shown.fileId}
                verdict={frames.find(({ id }) => id === shown.fileId)?.verdict}
              />
            )}
          </>
        )
      }
      right={
        <>
          {canReject && (
            <ActionButton
              icon={ticked ? 'close' : 'undo'}
              fill={ticked ? 'raised' : 'go'}
              label={t(ticked ? 'viewer.reject' : 'viewer.keep')}
              disabled={locked}
              onPress={() => setTicked(record.id, !ticked)}
              className="w-32 border border-outline"
            />
          )}
          {count > 1 && <StepPad {...stepping} />}
          <PanelTabs
            choice={choice}
            doubtful={
              count > 1 && !hasRoom ? frames.filter(isDoubtful).length : null
            }
            onChoose={setChoice}
          />
        </>
      }
      bottom={
        !choice.isFolded && (
          <ControlPanel
            {...{ camera, nightAt }}
            control={shown?.control ?? null}
            night={{ frames, index: index - first, onGo }}
            onType={(name) => onType({ control: shown!.control, name })}
          />
        )
      }
    >
      {fault && (
        <Refusal
          key={record.id}
          fileId={record.id}
          fault={fault}
          onRetry={retry}
        />
      )}
      {isReading && <Reading />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-1 gap-1">
        {canReject && !ticked && (
          <View className="self-center rounded-full bg-stop px-3 py-1">
            <DotChip label={t('viewer.rejected')} tone="bad" />
          </View>
        )}
        {shown && marked && (
          <PixelReadout
            frame={shown.preview.frame}
            pixel={marked}
            onClose={() => setHeld(null)}
          />
        )}
        {children}
        {shown && <FrameNotices preview={shown.preview} />}
      </View>
    </Stage>
  );
};
