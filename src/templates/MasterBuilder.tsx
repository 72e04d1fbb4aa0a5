import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { leaveSet } from '@/actions/build-all/open-set';
import {
  addFrames,
  clearDraft,
  refreshDraft,
} from '@/actions/master-builder/frames';
import { titleOf } from '@/components/build-all/set-words';
import { goBack } from '@/components/controls/BackButton';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { FrameSourceButtons } from '@/components/files/FrameSourceButtons';
import { useOnReturn } from '@/components/files/use-on-return';
import { useWatch } from '@/components/jobs/use-job';
import { Page } from '@/components/layout/Page';
import { UnderDialog } from '@/components/layout/UnderDialog';
import { useIsNarrow } from '@/components/layout/use-is-narrow';
import { BiasDialog } from '@/components/master-builder/BiasDialog';
import { BuildBar } from '@/components/master-builder/BuildBar';
import { BuildOptions } from '@/components/master-builder/BuildOptions';
import { FrameList } from '@/components/master-builder/FrameList';
import { SetsDialog } from '@/components/master-builder/SetsDialog';
import { useOpenSet } from '@/components/master-builder/use-open-set';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';

export const MasterBuilder = (): ReactNode => {
  const { t } = useTranslation();
  const set = useOpenSet();
  const offer = useBuilder((state) => state.offer);
  const busy = useBusy(BUILDER);
  const hasFrames = useBuilder((state) => state.frames.length > 0);
  const isNarrow = useIsNarrow();
  const [choosingBias, setChoosingBias] = useState(false);
  const [kappaRefused, setKappaRefused] = useState(false);

  useEffect(
    () => () => {
      useBuilder.getState().offer?.answer(null);
      void leaveSet();
    },
    [],
  );
  useWatch(BUILDER);
  useOnReturn(refreshDraft);

  return (
    <View className="flex-1">
      <UnderDialog covered={offer !== null || choosingBias}>
        <Page
          title={set ? titleOf(t, set) : t('masters.builder.title')}
          onBack={goBack}
          tools={
            hasFrames &&
            !set && (
              <>
                <GlyphButton
                  icon="playlist-remove"
                  label={t('masters.builder.clear')}
                  disabled={busy}
                  onPress={() => clearDraft()}
                />
                <FrameSourceButtons
                  compact={isNarrow}
                  disabled={busy}
                  onChoose={addFrames}
                />
              </>
            )
          }
        >
          <View className="flex-1 gap-3 sm:flex-row">
            <FrameList onChooseBias={() => setChoosingBias(true)} />
            <View className="gap-2 sm:w-60 sm:gap-0 lg:w-80">
              <BuildOptions onKappaRefused={setKappaRefused} />
              <BuildBar held={kappaRefused} />
            </View>
          </View>
        </Page>
      </UnderDialog>
      {offer && <SetsDialog {...offer} />}
      {choosingBias && <BiasDialog onClose={() => setChoosingBias(false)} />}
    </View>
  );
};
