import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { regainFile } from '@/actions/project-access';
import type { ProjectSetup } from '@/actions/project-setup';
import { relinkFolder } from '@/actions/relink';
import { ActionButton } from '@/components/ActionButton';
import { Glyph } from '@/components/Glyph';
import { InlineMessage } from '@/components/InlineMessage';
import { Tappable } from '@/components/Tappable';
import type { Attempt } from '@/components/use-attempt';
import type { JobResult } from '@/components/use-job';
import { Words } from '@/components/Words';
import { joinFacts } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import type { ProjectRecord } from '@/stores/projects.store';

import type { RemarkProps } from './Remark';
import { Remark } from './Remark';
import { describeOptions } from './StackOptions';
import { useIsTall } from './use-is-tall';

interface ReadinessProps {
  project: ProjectRecord;
  setup: ProjectSetup;
  plan: JobResult<CalibrationSummary>;
  remarks: RemarkProps[];
  /** On a phone the remarks are folded into one line. */
  onUnfold: () => void;
  blocker: Phrase | null;
  attempt: Attempt['attempt'];
}

const FRAME = 'mb-3 rounded-lg border border-outline';

const useKeyboardShown = (): boolean => {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
};

/** Beside Start: what it will compute and what is doubtful about that, or why it is disabled. */
export const Readiness = ({
  project,
  setup,
  plan,
  remarks,
  onUnfold,
  blocker,
  attempt,
}: ReadinessProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const tall = useIsTall();
  // A phone on its side has room for a field or for this, above the keyboard.
  if (useKeyboardShown()) return null;
  const [stale] = setup.stale;
  const obstacle = blocker ?? plan.failure;

  if (obstacle) {
    return (
      <View className="pb-3">
        <InlineMessage
          phrase={obstacle}
          tone={setup.included.length < 2 && !stale ? 'dim' : 'bad'}
        >
          {stale && (
            <>
              <ActionButton
                fill="go"
                label={t('files.relink')}
                onPress={() => attempt(() => regainFile(project.id, stale.id))}
              />
              <ActionButton
                label={t('files.relinkFolder')}
                onPress={() => attempt(relinkFolder)}
              />
            </>
          )}
          {!blocker && (
            <ActionButton label={t('common.retry')} onPress={plan.retry} />
          )}
        </InlineMessage>
      </View>
    );
  }

  const formula = plan.result?.formula;
  const heading = (
    <View className="flex-row items-center justify-between gap-x-3">
      <Words
        kind="strong"
        tone={formula ? 'ink' : 'dim'}
        numberOfLines={tall ? undefined : 1}
        className="max-w-full"
      >
        {formula ? say(formula) : t('projects.start.checking')}
      </Words>
      <Words kind="caption" tone="dim" numberOfLines={1} className="shrink">
        {describeOptions(t, project)}
      </Words>
    </View>
  );
  const [first] = remarks;
  if (tall || !first) {
    return (
      <ScrollView
        className={`max-h-[24%] shrink-0 grow-0 ${FRAME}`}
        contentContainerClassName="gap-1 px-3 py-2"
      >
        {heading}
        {remarks.map((remark, index) => (
          <Remark key={index} {...remark} />
        ))}
      </ScrollView>
    );
  }
  return (
    <Tappable
      label={t('projects.start.remarks')}
      accessibilityHint={joinFacts([
        formula ? say(formula) : null,
        say(first.phrase),
      ])}
      onPress={onUnfold}
      className={`flex-row items-center gap-2 py-1.5 pl-3 pr-2 ${FRAME}`}
    >
      <View className="flex-1 gap-0.5">
        {heading}
        <Remark {...first} numberOfLines={1} />
      </View>
      {remarks.length > 1 && (
        <Words kind="strong" tone={remarks[1]!.tone}>
          +{remarks.length - 1}
        </Words>
      )}
      <Glyph name="chevron-up" tone="dim" />
    </Tappable>
  );
};
