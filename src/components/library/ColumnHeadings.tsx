import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';

import type { Fact } from './Columns';
import { Columns } from './Columns';

export const ColumnHeadings = (): ReactNode => {
  const { t } = useTranslation();
  const heading = (column: Fact | 'name'): ReactNode => (
    <Words kind="caption" tone="dim" numberOfLines={1}>
      {t(`library.column.${column}`)}
    </Words>
  );
  return (
    <View className="flex-row pl-[58px] pr-11">
      <Columns
        name={<View className="hidden lg:flex">{heading('name')}</View>}
        fact={heading}
      />
    </View>
  );
};
