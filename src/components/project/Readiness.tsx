import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import { joinFacts } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';
import type { ProjectRecord } from '@/stores/project.store';

import type { RemarkProps } from './Remark';
import { Remark } from './Remark';
import { describeOptions } from './StackOptions';

interface ReadinessProps {
  project: ProjectRecord;
  /** Undefined while the calibration is checked. */
  formula?: Phrase;
  remarks: RemarkProps[];
  /** Leaves only the first warning in view, and calls this when tapped. */
  onUnfold?: () => void;
}

const FRAME = 'mb-3 rounded-lg border border-outline';

/** Beside Start: what it will compute, and what is doubtful about that. */
export const Readiness = ({
  project,
  formula,
  remarks,
  onUnfold,
}: ReadinessProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const [first] = remarks;
  const isWarning = first?.tone === 'warn';
  const folded = remarks.slice(isWarning ? 1 : 0);
  const options = (
    <Words kind="caption" tone="dim">
      {describeOptions(t, project)}
    </Words>
  );
  const computed = formula ? say(formula) : t('projects.start.checking');
  const tone = formula ? 'ink' : 'dim';

  if (onUnfold && first) {
    return (
      <Tappable
        label={t('projects.start.remarks')}
        accessibilityHint={joinFacts([computed, say(first.phrase)])}
        onPress={onUnfold}
        className={`gap-0.5 py-1.5 pl-3 pr-2 ${FRAME}`}
      >
        <Words kind="strong" tone={tone}>
          {computed}
        </Words>
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            {isWarning ? <Remark {...first} /> : options}
          </View>
          {folded[0] && (
            <Words kind="caption" tone={folded[0].tone} className="font-medium">
              +{folded.length}
            </Words>
          )}
          <Glyph name="chevron-up" size={16} tone="dim" />
        </View>
      </Tappable>
    );
  }
  return (
    <ScrollView
      className={`max-h-44 shrink-0 grow-0 ${FRAME}`}
      contentContainerClassName="gap-1 px-3 py-1.5"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Words kind="strong" tone={tone} className="shrink">
          {computed}
        </Words>
        {options}
      </View>
      {remarks.map((remark, index) => (
        <Remark key={index} {...remark} />
      ))}
    </ScrollView>
  );
};
