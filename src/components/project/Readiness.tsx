import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { isUnsaved } from '@/actions/outputs';
import { regainFile } from '@/actions/project-access';
import type { ProjectSetup } from '@/actions/project-setup';
import { relinkFolder } from '@/actions/relink';
import { ActionButton } from '@/components/ActionButton';
import { InlineMessage } from '@/components/InlineMessage';
import type { Attempt } from '@/components/use-attempt';
import type { JobResult } from '@/components/use-job';
import { Words } from '@/components/Words';
import type { Phrase } from '@/i18n/phrase';
import { usePhrase } from '@/i18n/use-phrase';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import { warnOfMixedLights } from '@/imaging/matching/mixed-lights';
import type { FileRecord } from '@/stores/files.store';
import { useFileRecord } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/projects.store';

import { Remark } from './Remark';
import { describeOptions } from './StackOptions';

interface ReadinessProps {
  project: ProjectRecord;
  setup: ProjectSetup;
  plan: JobResult<CalibrationSummary>;
  blocker: Phrase | null;
  attempt: Attempt['attempt'];
}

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

const warningsOn = (
  { error }: ProjectRecord,
  { lights, usable }: ProjectSetup,
  result?: FileRecord,
): Phrase[] => {
  const warnings = warnOfMixedLights(usable.map(({ info }) => info));
  const misfits = lights.filter(({ misfit }) => misfit);
  const [first] = misfits;
  if (first?.misfit) {
    warnings.unshift({
      key:
        misfits.length > 1
          ? 'projects.lights.willSkipMany'
          : 'projects.lights.willSkip',
      values: {
        count: misfits.length,
        name: first.file.displayName,
        reason: first.misfit,
      },
    });
  }
  if (result?.accessState === 'stale' && isUnsaved(result))
    warnings.unshift({ key: 'projects.result.cleared' });
  if (error)
    warnings.unshift({
      key: 'projects.start.lastFailure',
      values: { reason: error },
    });
  return warnings;
};

/** Beside Start: what it will compute and what is doubtful about that, or why it is disabled. */
export const Readiness = ({
  project,
  setup,
  plan,
  blocker,
  attempt,
}: ReadinessProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const result = useFileRecord(project.result?.fileRefId);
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

  const { formula, warnings = [], notes = [] } = plan.result ?? {};
  return (
    <ScrollView
      className="mb-3 max-h-[32%] shrink-0 grow-0 rounded-lg border border-outline"
      contentContainerClassName="gap-1 px-3 py-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Words kind="strong" tone={formula ? 'ink' : 'dim'} className="shrink">
          {formula ? say(formula) : t('projects.start.checking')}
        </Words>
        <Words kind="caption" tone="dim">
          {describeOptions(t, project)}
        </Words>
      </View>
      {[...warningsOn(project, setup, result), ...warnings].map(
        (phrase, index) => (
          <Remark key={index} phrase={phrase} tone="warn" />
        ),
      )}
      {notes.map((phrase, index) => (
        <Remark key={index} phrase={phrase} tone="dim" />
      ))}
    </ScrollView>
  );
};
