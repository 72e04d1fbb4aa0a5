import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildOpenSet } from '@/actions/build-all/open-set';
import { buildDraft } from '@/actions/master-builder/draft';
import { RoundAction } from '@/components/controls/RoundAction';
import { CancelAction } from '@/components/jobs/CancelAction';
import { Words } from '@/components/layout/Words';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';
import { useBusy } from '@/stores/jobs.store';
import {
  BUILDER,
  canBuild,
  isTicked,
  useBuilder,
} from '@/stores/master-builder.store';

/** Build or Cancel, beside what will be built or why it cannot be. `held` while an option is being refused. */
export const BuildBar = ({ held }: { held: boolean }): ReactNode => {
  const { t } = useTranslation();
  const busy = useBusy(BUILDER);
  const ready = useBuilder(canBuild);
  const type = useBuilder((state) => state.type);
  const setKey = useBuilder((state) => state.setKey);
  const total = useBuilder((state) => state.frames.length);
  const ticked = useBuilder((state) => state.frames.filter(isTicked).length);
  const reviewing = useBuilder((state) => state.reviewing);
  const lack = ticked < FEWEST_FRAMES ? 'needFrames' : !type && 'needType';

  return (
    <View className="flex-row items-center gap-2 pb-2">
      <View className="flex-1" aria-live="polite">
        {total > 0 && (
          <Words kind="strong">
            {t('masters.builder.ticked', { ticked, total })}
          </Words>
        )}
        {total > 0 && reviewing && (
          <Words kind="caption" tone="dim">
            {t(
              `masters.builder.${type === 'flat' ? 'comparing' : 'searching'}`,
            )}
          </Words>
        )}
        {total > 0 && !reviewing && lack && (
          <Words kind="caption" tone="warn">
            {t(`masters.builder.${lack}`, { fewest: FEWEST_FRAMES })}
          </Words>
        )}
      </View>
      {busy ? (
        <CancelAction owner={BUILDER} />
      ) : (
        <RoundAction
          icon="layers-triple"
          label={t('masters.builder.build')}
          disabled={!ready || held}
          onPress={() => (setKey ? buildOpenSet(setKey) : buildDraft())}
        />
      )}
    </View>
  );
};
