import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { Fill } from '@/helpers/theme';
import { FILL_CLASS } from '@/helpers/theme';

import { ProgressRing } from './ProgressRing';
import type { TappableProps } from './Tappable';
import { Tappable } from './Tappable';

interface RoundActionProps extends TappableProps {
  icon: GlyphName;
  fill?: Fill;
  /** 0–1, drawn as a ring. */
  progress?: number | null;
}

/** A screen's main action. */
export const RoundAction = ({
  icon,
  fill = 'go',
  progress = null,
  ...tappable
}: RoundActionProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Tappable className="items-center" {...tappable}>
      <View className="size-[68px] items-center justify-center">
        {progress !== null && (
          <ProgressRing
            size={68}
            fraction={progress}
            label={t('common.progress')}
          />
        )}
        <View
          className={`size-14 items-center justify-center rounded-full ${FILL_CLASS[fill]}`}
        >
          <Glyph name={icon} size={28} />
        </View>
      </View>
      <Words kind="caption" className="max-w-20 text-center font-medium">
        {tappable.label}
      </Words>
    </Tappable>
  );
};
