import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnsaved } from '@/actions/files/outputs';
import { showMaster } from '@/actions/masters/masters';
import { dayOf } from '@/actions/masters/order';
import { stillHoldsBias } from '@/actions/masters/superseded';
import { Tappable } from '@/components/controls/Tappable';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { useFileCheck } from '@/components/files/use-file-check';
import { DotChip } from '@/components/layout/DotChip';
import { Words } from '@/components/layout/Words';
import {
  formatExposure,
  formatSize,
  joinFacts,
  joinWhole,
} from '@/helpers/format';
import { isDefaultName } from '@/imaging/masters/building/master-name';
import type { ListedMaster } from '@/stores/masters.store';

import { titleFacts, troubleOf } from './master-facts';

interface MasterRowProps {
  master: ListedMaster;
  isSuperseded: boolean;
}

/** Titled by its settings. Its name shows only if it says more than they do. */
export const MasterRow = ({
  master,
  isSuperseded,
}: MasterRowProps): ReactNode => {
  const { t } = useTranslation();
  const { id, name, type, file, info, sourceCount: count } = master;
  useFileCheck(file.id);
  const isGrouped = !isUnsaved(file);
  const title = titleFacts(t, master);
  const facts = [
    count !== null && t('masters.frames', { count }),
    formatSize(info),
    type === 'bias' && formatExposure(info.exposureSec),
    info.offset !== null && t('common.setting.offset', { value: info.offset }),
    stillHoldsBias(master) && t('masters.list.holdsBias'),
  ];
  const camera = !isGrouped && info.camera;
  const trouble = troubleOf(t, file);
  const remark = isSuperseded && t('masters.list.superseded');

  return (
    <View
      className={`mb-1.5 rounded-lg bg-card ${isGrouped ? 'ml-3' : 'ml-0'}`}
    >
      <Tappable
        label={name}
        accessibilityHint={joinFacts([
          ...title,
          ...facts,
          camera,
          dayOf(master),
          trouble?.label ?? remark,
        ])}
        onPress={() => showMaster(id)}
        className="min-h-14 flex-row items-center gap-2.5 py-1.5 pl-1.5 pr-3"
      >
        <View className={isSuperseded ? 'opacity-40' : 'opacity-100'}>
          <FrameThumbnail fileId={file.id} />
        </View>
        <View className="flex-1">
          <Words kind="strong" tone={isSuperseded ? 'dim' : 'ink'}>
            {joinWhole(title)}
          </Words>
          <Words kind="caption" tone="dim">
            {!isDefaultName(name, type, info) && (
              <Words kind="caption" tone={isSuperseded ? 'dim' : 'ink'}>
                {name} ·{' '}
              </Words>
            )}
            {joinWhole([...facts, camera])}
          </Words>
        </View>
        <View className="items-end gap-1">
          <Words kind="caption" tone="dim">
            {dayOf(master)}
          </Words>
          {trouble ? (
            <DotChip {...trouble} />
          ) : (
            remark && (
              <Words kind="caption" tone="dim">
                {remark}
              </Words>
            )
          )}
        </View>
      </Tappable>
    </View>
  );
};
