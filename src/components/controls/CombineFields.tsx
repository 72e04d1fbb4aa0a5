import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CombineMethod } from '@/imaging/combine/method';
import { COMBINE_METHODS, KAPPA } from '@/imaging/combine/method';

import { Field } from './Field';
import { NumberStepper } from './NumberStepper';
import { OptionBar } from './OptionBar';

interface CombineFieldsProps {
  method: CombineMethod;
  kappa: number;
  disabled?: boolean;
  onMethod: (method: CombineMethod) => void;
  onKappa: (kappa: number) => void;
  onKappaRefused?: (isRefused: boolean) => void;
}

export const CombineFields = ({
  method,
  kappa,
  disabled,
  onMethod,
  onKappa,
  onKappaRefused,
}: CombineFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const options = COMBINE_METHODS.map((value) => ({
    value,
    label: t(`common.method.${value}`),
  }));
  return (
    <>
      <Field label={t('common.method.label')}>
        <OptionBar
          label={t('common.method.label')}
          options={options}
          value={method}
          disabled={disabled}
          onChange={onMethod}
        />
      </Field>
      {method === 'sigma' && (
        <Field label={t('common.method.kappa')}>
          <NumberStepper
            label={t('common.method.kappa')}
            value={kappa}
            min={KAPPA.min}
            max={KAPPA.max}
            step={0.1}
            disabled={disabled}
            onChange={onKappa}
            onRefused={onKappaRefused}
          />
        </Field>
      )}
    </>
  );
};
