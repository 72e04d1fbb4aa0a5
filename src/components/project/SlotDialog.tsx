import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { showBuilder } from '@/actions/master-builder/draft';
import { chooseMasterFile } from '@/actions/masters/choose-file';
import type { ProjectSetup } from '@/actions/project/setup';
import { chooseForSlot } from '@/actions/project/slots';
import { ActionButton } from '@/components/controls/ActionButton';
import { useAttempt } from '@/components/jobs/use-attempt';
import { Dialog } from '@/components/layout/Dialog';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Words } from '@/components/layout/Words';
import { describeSettings } from '@/components/masters/master-facts';
import { RankedMasterRow } from '@/components/masters/RankedMasterRow';
import type { MasterType } from '@/fits/frame-info';
import { usePhrase } from '@/i18n/use-phrase';
import { masterName } from '@/imaging/basics/wording';

import { Remark } from './Remark';
import { listForSlot, unmatchedGroup } from './slot-words';
import { SlotPicks } from './SlotPicks';
import { SlotSwitch } from './SlotSwitch';

interface SlotDialogProps {
  projectId: string;
  setup: ProjectSetup;
  type: MasterType;
  onClose: () => void;
}

export const SlotDialog = ({
  projectId,
  setup,
  type,
  onClose,
}: SlotDialogProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { failure, attempt, clearFailure } = useAttempt();
  const { groups } = setup;
  const { taken, automatic } = setup.slots[type];
  const ranked = useMemo(() => listForSlot(setup, type), [setup, type]);
  // A choice by hand has no need of new frames where a master that matches is there to choose.
  const wanting =
    (automatic ||
      !ranked.some(
        ({ traits, fit }) =>
          fit !== 'other-size' &&
          traits.every(({ state }) => state === 'agrees'),
      )) &&
    unmatchedGroup(setup, type);
  const settings = wanting && describeSettings(t, type, wanting.typical);
  const named = { type: say(masterName(type)) };

  const choose = (masterId: string | null | undefined): void => {
    chooseForSlot(projectId, type, masterId);
    onClose();
  };
  const chooseFile = async (): Promise<void> => {
    const masterId = await chooseMasterFile(type);
    if (masterId) choose(masterId);
  };
  const build = (): void => {
    onClose();
    showBuilder({ projectId, type });
  };

  return (
    <Dialog
      title={t(`projects.slot.title.${type}`)}
      layout="tall"
      onClose={onClose}
    >
      <View className="flex-row flex-wrap gap-1.5">
        <ActionButton
          icon="file-outline"
          label={t('masters.choose')}
          onPress={() => attempt(chooseFile)}
        />
        <ActionButton
          icon="cancel"
          label={t('common.none')}
          onPress={() => choose(null)}
        />
        {!automatic && (
          <ActionButton
            icon="auto-fix"
            label={t('projects.slot.automatic')}
            onPress={() => choose(undefined)}
          />
        )}
      </View>
      <ScrollView contentContainerClassName="gap-1">
        {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
        <SlotPicks groups={groups} type={type} />
        <SlotSwitch projectId={projectId} setup={setup} type={type} />
        {wanting && (
          <View className="flex-row items-center gap-2">
            <View className="flex-1">
              <Remark
                tone="warn"
                phrase={{
                  key: `projects.slot.shoot.${type}`,
                  values: {
                    settings: settings
                      ? { key: 'projects.slot.like', values: { settings } }
                      : '',
                  },
                }}
              />
            </View>
            <ActionButton
              fill="go"
              icon="hammer-wrench"
              label={t('projects.slot.build', named)}
              onPress={build}
            />
          </View>
        )}
        <Words kind="strong" className="pt-1">
          {t('projects.slot.built')}
          {groups.length > 1 && (
            <Words kind="caption" tone="dim">
              {' · '}
              {t('projects.slot.holdsForAll')}
            </Words>
          )}
        </Words>
        <View>
          {ranked.length === 0 && (
            <Words tone="dim">{t('projects.slot.noneBuilt', named)}</Words>
          )}
          {ranked.map((match) => (
            <RankedMasterRow
              key={match.master.id}
              match={match}
              judged={setup.usable.length > 0}
              chosen={taken.length === 1 && match.master === taken[0]}
              onPress={() => choose(match.master.id)}
            />
          ))}
        </View>
      </ScrollView>
    </Dialog>
  );
};
