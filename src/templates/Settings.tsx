import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { changeSettings } from '@/actions/settings';
import { Field } from '@/components/controls/Field';
import { NumberStepper } from '@/components/controls/NumberStepper';
import { OptionBar } from '@/components/controls/OptionBar';
import { ThreadNotice } from '@/components/jobs/ThreadNotice';
import { Page } from '@/components/layout/Page';
import { Words } from '@/components/layout/Words';
import { LANGUAGES } from '@/i18n';
import { KAPPA } from '@/imaging/combine/method';
import { AUTO_TARGET } from '@/imaging/preview/auto-stretch';
import { GAMMA } from '@/imaging/preview/stretch';
import { useSetting } from '@/stores/settings.store';

const NUMBERS = {
  defaultGamma: { ...GAMMA, step: 0.1 },
  autoTarget: { min: AUTO_TARGET.min, max: AUTO_TARGET.max, step: 0.01 },
  defaultKappa: { min: KAPPA.min, max: KAPPA.max, step: 0.1 },
};

const NumberSetting = ({ name }: { name: keyof typeof NUMBERS }): ReactNode => {
  const { t } = useTranslation();
  const label = t(`settings.${name}`);
  return (
    <Field label={label} note={t(`settings.${name}Note`)}>
      <NumberStepper
        label={label}
        value={useSetting(name)}
        {...NUMBERS[name]}
        onChange={(value) => changeSettings({ [name]: value })}
      />
    </Field>
  );
};

export const Settings = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <Page title={t('common.rail.settings')}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="max-w-4xl gap-6 pb-4 sm:flex-row"
      >
        <View className="gap-4 sm:flex-1">
          <Field
            label={t('settings.language')}
            note={t('settings.languageNote')}
          >
            <OptionBar
              label={t('settings.language')}
              options={LANGUAGES.map((value) => ({
                value,
                label: t(`settings.languages.${value}`),
              }))}
              value={useSetting('language')}
              onChange={(language) => changeSettings({ language })}
            />
          </Field>
          <Field label={t('settings.guard')} note={t('settings.guardNote')}>
            <OptionBar
              label={t('settings.guard')}
              options={[
                { value: true, label: t('settings.on') },
                { value: false, label: t('settings.off') },
              ]}
              value={useSetting('memoryGuard')}
              onChange={(memoryGuard) => changeSettings({ memoryGuard })}
            />
          </Field>
          <Words tone="dim" className="rounded-xl border border-outline p-3">
            {t('settings.privacy')}
          </Words>
        </View>
        <View className="gap-4 sm:flex-1">
          <ThreadNotice />
          <NumberSetting name="defaultGamma" />
          <NumberSetting name="autoTarget" />
          <NumberSetting name="defaultKappa" />
        </View>
      </ScrollView>
    </Page>
  );
};
