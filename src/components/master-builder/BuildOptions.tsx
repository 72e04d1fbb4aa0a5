import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { chooseType } from '@/actions/master-builder/draft';
import { CombineFields } from '@/components/controls/CombineFields';
import { OptionBar } from '@/components/controls/OptionBar';
import { MASTER_TYPES } from '@/fits/frame-info';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';
import { useSetting } from '@/stores/settings.store';

export const BuildOptions = ({
  onKappaRefused,
}: {
  onKappaRefused: (isRefused: boolean) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const type = useBuilder((state) => state.type);
  const method = useBuilder((state) => state.method);
  const kappa = useBuilder((state) => state.kappa);
  const isPlanned = useBuilder((state) => state.setKey !== null);
  const busy = useBusy(BUILDER);
  const scroller = useRef<ScrollView>(null);
  const defaultKappa = useSetting('defaultKappa');

  return (
    <ScrollView
      ref={scroller}
      // With large text, κ appears below the fold.
      onContentSizeChange={() =>
        method === 'sigma' && scroller.current?.scrollToEnd()
      }
      className="flex-1"
      contentContainerClassName="gap-2"
      keyboardShouldPersistTaps="handled"
    >
      <OptionBar
        label={t('masters.detail.type')}
        options={MASTER_TYPES.map((value) => ({
          value,
          label: t(`common.type.${value}`),
        }))}
        value={type}
        disabled={busy || isPlanned}
        onChange={chooseType}
      />
      <CombineFields
        method={method}
        kappa={kappa ?? defaultKappa}
        disabled={busy}
        onMethod={(chosen) => useBuilder.setState({ method: chosen })}
        onKappaRefused={onKappaRefused}
        onKappa={(chosen) => useBuilder.setState({ kappa: chosen })}
      />
    </ScrollView>
  );
};
