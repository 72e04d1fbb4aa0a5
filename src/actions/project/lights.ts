import { explainRefusals } from '@/actions/files/refusals';
import type { FrameSource } from '@/actions/files/sources';
import { chooseFrames } from '@/actions/files/sources';
import type { FrameInfo } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { majorityOf } from '@/imaging/basics/majority';
import { sameFilter } from '@/imaging/matching/settings';
import type { FileRecord } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';
import type { ProjectLight, ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';

import { editProject } from './project';
import type { ProjectSetup, SetupLight } from './setup';
import { setupOf } from './setup';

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

const isThrough = (info: FrameInfo, filter: string): boolean =>
  !info.filter || sameFilter(info.filter, filter);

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
    included: !filter || isThrough(info, filter),
    choice: null,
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
          choice: null,
        })),
        notice: null,
      };
};

const takeIn = (
  project: ProjectRecord,
  found: FileRecord[],
  source: FrameSource,
): void => {
  const { lights, notice } = admit(project, found, source);
  if (lights.length > 0)
    editProject(project.id, () => ({ lights: [...project.lights, ...lights] }));
  if (notice) showNotice(notice);
};

/** Adds lights of a Library folder, unless the project is being stacked. */
export const addFolderLights = (id: string, lights: FileRecord[]): void => {
  const project = projectRecords.find(id);
  if (project && project.status !== 'running')
    takeIn(project, lights, 'folder');
};

/** Resolves to the reasons why files could not be read. */
export const addLights = async (
  id: string,
  source: FrameSource,
): Promise<Phrase[]> => {
  const intake = await chooseFrames(source, 'light');
  const project = projectRecords.find(id);
  if (!intake || !project) return [];
  takeIn(project, intake.records, source);
  return explainRefusals(intake.refused);
};

const editLights = (
  id: string,
  edit: (
    shown: SetupLight,
    stored: ProjectLight,
  ) => Partial<ProjectLight> | null,
): void =>
  editProject(id, (project) => {
    const shown = new Map(
      setupOf(project).lights.map((light) => [light.file.id, light]),
    );
    return {
      lights: project.lights.map((stored) => {
        const light = shown.get(stored.fileRefId);
        return { ...stored, ...(light && edit(light, stored)) };
      }),
    };
  });

/** The user's tick on one light, which no verdict changes. */
export const includeLight = (
  id: string,
  fileId: string,
  included: boolean,
): void =>
  editProject(id, ({ lights }) => ({
    lights: lights.map((light) =>
      light.fileRefId === fileId
        ? { ...light, included, choice: included ? 'kept' : 'dropped' }
        : light,
    ),
  }));

/** Ticking all overrules the flaws that are shown, and none that is yet to be found. */
export const includeAllLights = (id: string, included: boolean): void =>
  editLights(id, ({ flaw }) => ({
    included,
    choice: included && flaw ? 'kept' : null,
  }));

/** The filters of a project's single lights, in the order of the list. */
export const filtersOf = ({ lights }: ProjectSetup): string[] => {
  const filters: string[] = [];
  for (const { file } of lights) {
    const { filter } = file.info;
    if (
      filter &&
      !otherKindOf(file.info) &&
      !filters.some((known) => sameFilter(known, filter))
    )
      filters.push(filter);
  }
  return filters;
};

/** Ticks the lights through one filter, less those that are flawed or were unticked by hand, and unticks the others. */
export const includeFilter = (id: string, filter: string): void =>
  editLights(id, ({ file: { info } }, { included, choice }) => {
    if (!isThrough(info, filter)) return { included: false };
    if (included || choice === 'dropped' || otherKindOf(info)) return null;
    return { included: true, choice: null };
  });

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
