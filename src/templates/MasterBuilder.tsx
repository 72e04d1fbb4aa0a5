import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clearDraft } from '@/actions/builder';
import { addFrames } from '@/actions/builder-frames';
import { leaveSet } from '@/actions/night-builder';
import { goBack } from '@/components/BackButton';
import { BiasDialog } from '@/components/builder/BiasDialog';
import { BuildBar } from '@/components/builder/BuildBar';
import { BuildOptions } from '@/components/builder/BuildOptions';
import { FrameList } from '@/components/builder/FrameList';
import { SetsDialog } from '@/components/builder/SetsDialog';
import { useOpenSet } from '@/components/builder/use-open-set';
import { FrameSourceButtons } from '@/components/FrameSourceButtons';
import { GlyphButton } from '@/components/GlyphButton';
import { titleOf } from '@/components/night/set-words';
import { Page } from '@/components/Page';
import { UnderDialog } from '@/components/UnderDialog';
import { useWatch } from '@/components/use-job';
import { BUILDER, useBuilder } from '@/stores/builder.store';
import { useBusy } from '@/stores/jobs.store';

export const MasterBuilder = (): ReactNode => {
  const { t } = useTranslation();
  const set = useOpenSet();
  const offer = useBuilder((state) => state.offer);
  const busy = useBusy(BUILDER);
  const hasFrames = useBuilder((state) => state.frames.length > 0);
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
                <FrameSourceButtons disabled={busy} onChoose={addFrames} />
              </>
            )
          }
        >
          <View className="flex-1 flex-row gap-3">
            <FrameList onChooseBias={() => setChoosingBias(true)} />
            <View className="w-60 lg:w-80">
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
