import type { ReactNode } from 'react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { chooseType } from '@/actions/builder';
import { CombineFields } from '@/components/CombineFields';
import { Field } from '@/components/Field';
import { Glyph } from '@/components/Glyph';
import { OptionBar } from '@/components/OptionBar';
import { Tappable } from '@/components/Tappable';
import { Words } from '@/components/Words';
import { MASTER_TYPES } from '@/fits/frame-info';
import { BUILDER, useBuilder } from '@/stores/builder.store';
import { useBusy } from '@/stores/jobs.store';
import { masterRecords } from '@/stores/masters.store';
import { useSetting } from '@/stores/settings.store';

export const BuildOptions = ({
  onChooseBias,
}: {
  onChooseBias: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const type = useBuilder((state) => state.type);
  const method = useBuilder((state) => state.method);
  const kappa = useBuilder((state) => state.kappa);
  const biasId = useBuilder((state) => state.biasId);
  const busy = useBusy(BUILDER);
  const scroller = useRef<ScrollView>(null);
  const defaultKappa = useSetting('defaultKappa');
  const biasName =
    masterRecords.use(({ byId }) => byId[biasId ?? '']?.name) ??
    t('common.none');

  return (
    <ScrollView
      ref={scroller}
      // On a phone, κ appears below the fold.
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
        disabled={busy}
        onChange={chooseType}
      />
      {type === 'flat' && (
        <Field label={t('masters.builder.bias')}>
          <Tappable
            label={`${t('masters.builder.bias')}: ${biasName}`}
            disabled={busy}
            onPress={onChooseBias}
            className="h-12 flex-row items-center gap-1 rounded-lg border border-raised bg-black pl-3 pr-2"
          >
            <Words numberOfLines={1} className="flex-1">
              {biasName}
            </Words>
            <Glyph name="chevron-down" tone="dim" />
          </Tappable>
        </Field>
      )}
      <CombineFields
        method={method}
        kappa={kappa ?? defaultKappa}
        disabled={busy}
        onMethod={(chosen) => useBuilder.setState({ method: chosen })}
        onKappa={(chosen) => useBuilder.setState({ kappa: chosen })}
      />
    </ScrollView>
  );
};
