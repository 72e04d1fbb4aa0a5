import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { sameFilter } from '@/imaging/matching/settings';
import type { FileRecord } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';
import type { ProjectRecord } from '@/stores/projects.store';
import { projectRecords } from '@/stores/projects.store';

import { explainRefusal } from './files';
import type { FrameSource } from './frame-sources';
import { chooseFrames } from './frame-sources';
import { setupOf } from './project-setup';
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

interface Arrival {
  lights: ProjectRecord['lights'];
  notice: Phrase | null;
}

/** A night's folder holds more than one stack's frames: only its single lights come, ticked if of one filter. */
const admitFolder = (
  fresh: FileRecord[],
  singles: FileRecord[],
  ticked: FileRecord[],
): Arrival => {
  const filter = majorityOf(
    (ticked.length > 0 ? ticked : singles).map(({ info }) => info.filter),
    sameFilter,
  );
  const lights = singles.map(({ id, info }) => ({
    fileRefId: id,
    included: !filter || !info.filter || sameFilter(info.filter, filter),
  }));
  const count = fresh.length - singles.length;
  if (filter && lights.some(({ included }) => !included))
    return {
      lights,
      notice: { key: 'projects.lights.otherFilters', values: { filter } },
    };
  return {
    lights,
    notice:
      count > 0 ? { key: 'projects.lights.leftOut', values: { count } } : null,
  };
};

const admit = (
  project: ProjectRecord,
  found: FileRecord[],
  source: FrameSource,
): Arrival => {
  const held = new Set(project.lights.map(({ fileRefId }) => fileRefId));
  const fresh = found.filter(({ id }) => !held.has(id));
  if (fresh.length === 0 && found.length > 0)
    return { lights: [], notice: { key: 'projects.lights.alreadyIn' } };
  const { included: ticked } = setupOf(project);
  // Where no header says single light, the capture program has mislabelled them all.
  const anySingle = [...ticked, ...fresh].some(
    ({ info }) => !otherKindOf(info),
  );
  const belongs = ({ info }: FileRecord): boolean =>
    !anySingle || !otherKindOf(info);
  return source === 'folder'
    ? admitFolder(fresh, fresh.filter(belongs), ticked)
    : {
        lights: fresh.map((file) => ({
          fileRefId: file.id,
          included: belongs(file),
        })),
        notice: null,
      };
};

/** Resolves to the reasons why files could not be read. */
export const addLights = async (
  id: string,
  source: FrameSource,
): Promise<Phrase[]> => {
  const intake = await chooseFrames(source, 'light');
  const project = projectRecords.find(id);
  if (!intake || !project) return [];
  const { lights, notice } = admit(project, intake.records, source);
  if (lights.length > 0)
    editProject(id, () => ({ lights: [...project.lights, ...lights] }));
  if (notice) showNotice(notice);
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
