import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';
import { projectRecords } from '@/stores/projects.store';

import { explainRefusal } from './files';
import type { FrameSource } from './frame-sources';
import { chooseFrames } from './frame-sources';
import { forgetFiles } from './housekeeping';
import { editProject } from './projects';

/** What the header shows a frame to be, if not a single light. */
export const otherKindOf = ({
  imageType,
  combinedCount,
}: FrameInfo): Phrase | null => {
  if (imageType && imageType !== 'light')
    return {
      key: 'projects.lights.otherType',
      values: { type: { key: `checks.types.${imageType}` } },
    };
  return (combinedCount ?? 1) > 1
    ? { key: 'projects.lights.alreadyStacked' }
    : null;
};

const isSingleLight = (file: FileRecord | undefined): boolean =>
  !!file && !otherKindOf(file.info);

/**
 * Resolves to why any file was not added. Beside single lights, calibration
 * frames and earlier stacks come unticked or, from a folder, not at all.
 */
export const addLights = async (
  id: string,
  source: FrameSource,
): Promise<Phrase[]> => {
  const intake = await chooseFrames(source, 'light');
  const project = projectRecords.find(id);
  if (!intake || !project) return [];
  const held = new Set(project.lights.map(({ fileRefId }) => fileRefId));
  const fresh = intake.records.filter((file) => !held.has(file.id));
  const anySingle = [...held, ...fresh.map((file) => file.id)]
    .map(fileRecords.find)
    .some(isSingleLight);
  const belongs = (file: FileRecord): boolean =>
    !anySingle || isSingleLight(file);
  const added = source === 'folder' ? fresh.filter(belongs) : fresh;
  const count = fresh.length - added.length;

  if (added.length > 0) {
    editProject(id, ({ lights }) => ({
      lights: [
        ...lights,
        ...added.map((file) => ({
          fileRefId: file.id,
          included: belongs(file),
        })),
      ],
    }));
  }
  if (count > 0) {
    showNotice({ key: 'projects.lights.leftOut', values: { count } });
    await forgetFiles(fresh.map((file) => file.id));
  } else if (fresh.length === 0 && intake.records.length > 0) {
    showNotice({ key: 'projects.lights.alreadyIn' });
  }
  return intake.refused.map(explainRefusal);
};

/** Ticks or unticks one light or, with no `fileId`, all of them. */
export const includeLights = (
  id: string,
  included: boolean,
  fileId?: string,
): void =>
  editProject(id, ({ lights }) => ({
    lights: lights.map((light) =>
      (fileId ?? light.fileRefId) === light.fileRefId
        ? { ...light, included }
        : light,
    ),
  }));

/** The file's record stays until the next launch, so that this can be undone. */
export const removeLight = (id: string, file: FileRecord): void => {
  const before = projectRecords.find(id)?.lights ?? [];
  const at = before.findIndex(({ fileRefId }) => fileRefId === file.id);
  if (at < 0) return;
  const others = (lights: typeof before) =>
    lights.filter(({ fileRefId }) => fileRefId !== file.id);
  editProject(id, ({ lights }) => ({ lights: others(lights) }));
  showNotice(
    { key: 'library.removed', values: { name: file.displayName } },
    () =>
      editProject(id, ({ lights }) => ({
        lights: [
          ...others(lights).slice(0, at),
          before[at]!,
          ...others(lights).slice(at),
        ],
      })),
  );
};
