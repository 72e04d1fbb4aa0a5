import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showCalibrationPreview } from '@/actions/project/calibration-preview';
import { renameProject } from '@/actions/project/project';
import { isResultOlder } from '@/actions/project/recipe';
import { startStack } from '@/actions/project/stacking';
import { goBack } from '@/components/controls/BackButton';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { useAttempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { TapShield } from '@/components/layout/TapShield';
import { UnderDialog } from '@/components/layout/UnderDialog';
import type { MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';

import { LightList } from './LightList';
import { Obstacle } from './Obstacle';
import { Readiness } from './Readiness';
import { RemarksDialog } from './RemarksDialog';
import { ResultButton } from './result/ResultButton';
import type { Section } from './SetupPanel';
import { SetupPanel } from './SetupPanel';
import { SlotDialog } from './SlotDialog';
import { useCalibrationSummary } from './use-calibration';
import { useFileChecks } from './use-file-checks';
import { useIsTall } from './use-is-tall';
import { useKeyboardShown } from './use-keyboard-shown';
import { useRemarks } from './use-remarks';
import { useSetup } from './use-setup';

export const ProjectEditor = ({
  project,
}: {
  project: ProjectRecord;
}): ReactNode => {
  const { t } = useTranslation();
  const { id, name } = project;
  const setup = useSetup(project);
  const plan = useCalibrationSummary(project, setup);
  const { failure, attempt, clearFailure } = useAttempt();
  const [openSlot, setOpenSlot] = useState<MasterType | null>(null);
  const [remarksOpen, setRemarksOpen] = useState(false);
  const [kappaRefused, setKappaRefused] = useState(false);
  const [section, setSection] = useState<Section>('calibration');
  const isOlder = useMemo(
    () => isResultOlder(project, setup),
    [project, setup],
  );
  const remarks = useRemarks(project, setup, isOlder, plan.result);
  const busyWith = projectRecords.use(({ byId }) =>
    Object.values(byId).find(({ status }) => status === 'running'),
  );
  useFileChecks(id);
  const tall = useIsTall();
  // A phone on its side has room for a field or for the last line, above the keyboard.
  const typing = useKeyboardShown();

  const busy: Phrase | undefined = busyWith && {
    key: 'projects.start.busy',
    values: { name: busyWith.name },
  };
  const blocker = setup.blocker ?? busy ?? null;
  const obstacle = blocker ?? plan.failure;
  // A warning takes the whole width, unless targets and filters already crowd the lights.
  const isWide =
    tall ||
    (remarks[0]?.tone === 'warn' && !setup.lights.some(({ aside }) => aside));
  // On a phone the options need the whole height.
  const readiness = !obstacle &&
    !typing &&
    (tall || section === 'calibration') && (
      <Readiness
        project={project}
        formula={plan.result?.formula}
        remarks={remarks}
        onUnfold={tall ? undefined : () => setRemarksOpen(true)}
      />
    );
  const isCovered = openSlot !== null || remarksOpen;

  return (
    <>
      <UnderDialog covered={isCovered}>
        <Page
          title={name}
          onBack={goBack}
          tools={
            <>
              <GlyphButton
                icon="pencil-outline"
                tone="dim"
                label={t('common.rename')}
                onPress={() => renameProject(project)}
              />
              <ResultButton project={project} isOlder={isOlder} />
            </>
          }
          actions={
            <>
              <RoundAction
                icon="compare"
                fill="raised"
                label={t('projects.preview.title')}
                disabled={!plan.result?.used.length}
                onPress={() => showCalibrationPreview(id)}
              />
              <RoundAction
                icon="play"
                label={t('projects.start.label')}
                disabled={blocker !== null || kappaRefused || !plan.result}
                onPress={() => attempt(() => startStack(id))}
              />
            </>
          }
        >
          {failure && (
            <InlineMessage phrase={failure} onDismiss={clearFailure} />
          )}
          <View className="flex-1 gap-3 sm:flex-row">
            <LightList project={project} setup={setup} attempt={attempt} />
            <SetupPanel
              project={project}
              setup={setup}
              shown={section}
              onShow={setSection}
              underSlots={!isWide && readiness}
              onOpenSlot={setOpenSlot}
              onKappaRefused={setKappaRefused}
            />
          </View>
          {isWide && readiness}
          {obstacle && !typing && (
            <Obstacle
              projectId={id}
              setup={setup}
              phrase={obstacle}
              onRetry={blocker ? undefined : plan.retry}
              attempt={attempt}
            />
          )}
        </Page>
      </UnderDialog>
      <TapShield raised={isCovered} />
      {remarksOpen && (
        <RemarksDialog
          formula={plan.result?.formula}
          remarks={remarks}
          onClose={() => setRemarksOpen(false)}
        />
      )}
      {openSlot && (
        <SlotDialog
          projectId={id}
          setup={setup}
          type={openSlot}
          onClose={() => setOpenSlot(null)}
        />
      )}
    </>
  );
};
