import type { ReactNode } from 'react';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFigures } from '@/actions/figures/measuring';
import { changeSettings } from '@/actions/settings';
import { softSideOf, zonesAsShown } from '@/imaging/stars/zone-radii';
import type { FileRecord } from '@/stores/files.store';
import type { Ticks } from '@/stores/frame-list.store';
import { useSetting } from '@/stores/settings.store';

import { CornerRadii } from './CornerRadii';
import { Figures } from './Figures';
import { FrameNotices } from './FrameNotices';
import { PadButton } from './PadButton';
import { ControlPanel, FoldedPanel } from './panel/ControlPanel';
import { NightGraph } from './panel/NightGraph';
import type { TypedValue } from './panel/ValueDialog';
import { PixelReadout } from './PixelReadout';
import { Reading } from './Reading';
import { Refusal } from './Refusal';
import { RejectButton, RejectedPill } from './RejectButton';
import { Stage } from './Stage';
import { StepPad } from './StepPad';
import { useHeldPixel } from './use-held-pixel';
import { isDoubtful, useNightFrames } from './use-night-frames';
import { usePlace } from './use-place';
import type { ViewedList } from './use-viewed-list';
import { ViewedPicture } from './ViewedPicture';

interface FrameStageProps {
  records: FileRecord[];
  ticks: Ticks | undefined;
  list: ViewedList;
  topBar: ReactNode;
  /** At the head of the pad. */
  tools: ReactNode;
  onType: (value: TypedValue) => void;
  /** Messages over the top of the picture. */
  children: ReactNode;
}

/** From this height a screen shows the night's graph and the panel together. */
const ROOM_FOR_BOTH = 600;

/** The picture, and all that lies over it. */
export const FrameStage = ({
  records,
  ticks,
  list: { stepping, record, shown, isReading, fault, retry, setTiles },
  topBar,
  tools,
  onType,
  children,
}: FrameStageProps): ReactNode => {
  const { t } = useTranslation();
  const { index, count, isPlaying, setPlaying } = stepping;
  const info = shown?.preview.frame.info ?? record.info;
  const camera = usePlace(record.id, record.info);
  const [marked, mark] = useHeldPixel(info);
  const { frames, inView, setTicked } = useNightFrames(records, index, ticks);
  // A master or a stack, opened by itself, is in no list that could leave it out.
  const canReject =
    count > 1 ||
    !!ticks ||
    (!!record.lastOpenedAt && (record.info.combinedCount ?? 1) < 2);

  const screen = useWindowDimensions();
  const turned =
    useSetting('turnPortrait') &&
    info.height > info.width &&
    screen.width > screen.height;
  const figures = useFigures(shown?.fileId);
  const zones =
    figures?.zones &&
    zonesAsShown(figures.zones, info.rowOrder === 'bottom-up', turned);

  const [isBare, setBare] = useState(false);
  const toggleBare = useCallback(() => setBare((now) => !now), []);
  const [showsCorners, showCorners] = useState(false);
  const [wantsNight, showNight] = useState(false);
  const showsNight = wantsNight && count > 1;
  const isFolded = useSetting('panelFolded');
  const hasRoomForPanel = !showsNight || screen.height >= ROOM_FOR_BOTH;

  return (
    <Stage
      picture={(clear) =>
        shown && (
          <ViewedPicture
            {...{ camera, turned }}
            preview={shown.preview}
            control={shown.control}
            corners={showsCorners ? clear : null}
            marked={isBare ? null : marked}
            onTiles={setTiles}
            onTap={toggleBare}
            onSwipe={stepping.step}
            onHold={mark}
          />
        )
      }
      // With no picture there is nothing to tap.
      isBare={isBare && !!shown}
      top={topBar}
      left={
        shown && (
          <>
            <Figures
              preview={shown.preview}
              figures={figures}
              verdict={frames.find(({ id }) => id === shown.fileId)?.verdict}
              softSide={zones ? softSideOf(zones) : null}
            />
            {isFolded && hasRoomForPanel && (
              <FoldedPanel
                control={shown.control}
                onUnfold={() => changeSettings({ panelFolded: false })}
              />
            )}
          </>
        )
      }
      pad={
        <>
          {tools}
          <View className="grow flex-row gap-1">
            <PadButton
              icon="grid"
              label={t('viewer.corners')}
              isOn={showsCorners}
              onPress={() => showCorners(!showsCorners)}
            />
            {count > 1 && (
              <PadButton
                icon={isPlaying ? 'pause' : 'play'}
                fill={isPlaying ? 'go' : 'raised'}
                label={t(`viewer.step.${isPlaying ? 'pause' : 'play'}`)}
                onPress={() => setPlaying(!isPlaying)}
              />
            )}
          </View>
          {canReject && (
            <RejectButton
              frame={inView}
              onTick={setTicked}
              onTouch={() => setPlaying(false)}
            />
          )}
          {count > 1 && (
            <StepPad
              {...{ stepping, showsNight }}
              doubtful={frames.filter(isDoubtful).length}
              onShowNight={showNight}
            />
          )}
        </>
      }
      bottom={
        <>
          {showsNight && (
            <NightGraph {...{ frames, inView }} onGo={stepping.goTo} />
          )}
          {shown && !isFolded && hasRoomForPanel && (
            <ControlPanel
              camera={camera}
              onLeaveCorners={
                showsCorners ? () => showCorners(false) : undefined
              }
              control={shown.control}
              onType={(name) => onType({ control: shown.control, name })}
              onFold={() => changeSettings({ panelFolded: true })}
            />
          )}
        </>
      }
    >
      {showsCorners && zones && <CornerRadii zones={zones} />}
      {fault && (
        <Refusal
          key={record.id}
          fileId={record.id}
          fault={fault}
          onRetry={retry}
        />
      )}
      {isReading && <Reading />}
      <View pointerEvents="box-none" className="absolute inset-x-0 top-0 gap-1">
        {canReject && !inView.ticked && (
          <RejectedPill name={record.displayName} />
        )}
        {shown && marked && (
          <PixelReadout
            frame={shown.preview.frame}
            pixel={marked}
            onClose={() => mark(null)}
          />
        )}
        {children}
        {shown && <FrameNotices preview={shown.preview} />}
      </View>
    </Stage>
  );
};
