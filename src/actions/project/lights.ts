import { explainRefusals } from '@/actions/files/refusals';
import type { FrameSource } from '@/actions/files/sources';
import { chooseFrames } from '@/actions/files/sources';
import type { FrameInfo } from '@/fits/frame-info';
import { joinFacts } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import type { FileRecord } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';
import type { ProjectLight, ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';

import { editProject } from './project';
import { lightFilesOf, setupOf } from './setup';
import type { Subject } from './subjects';
import { chooseSubject, isOf, sharedBy } from './subjects';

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

/** Where no header says single light, the capture program has mislabelled them all. */
export const singlesAmong = (frames: FileRecord[]): FileRecord[] => {
  const singles = frames.filter(({ info }) => !otherKindOf(info));
  return singles.length > 0 ? singles : frames;
};

const ASIDE = { included: false, aside: true } as const;

interface Arrival {
  lights: ProjectRecord['lights'];
  notice: Phrase | null;
}

/** A night's folder holds more than one stack's frames: only its single lights come, ticked if of one subject. */
const admitFolder = (
  fresh: FileRecord[],
  singles: FileRecord[],
  subject: Subject,
): Arrival => {
  const lights = singles.map((file) => ({
    fileRefId: file.id,
    included: true,
    choice: null,
    ...(!isOf(file, subject) && ASIDE),
  }));
  const { target, filter } = subject;
  const count = fresh.length - singles.length;
  const noticeOf = (): Phrase | null => {
    if (singles.some((file) => !isOf(file, { target })))
      return {
        key: 'projects.lights.otherTargets',
        values: { subject: joinFacts([target, filter]) },
      };
    if (filter && lights.some(({ included }) => !included))
      return { key: 'projects.lights.otherFilters', values: { filter } };
    return count > 0
      ? { key: 'projects.lights.leftOut', values: { count } }
      : null;
  };
  return { lights, notice: noticeOf() };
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
  const singles = new Set(singlesAmong([...ticked, ...fresh]));
  const belongs = (file: FileRecord): boolean => singles.has(file);
  return source === 'folder'
    ? admitFolder(
        fresh,
        fresh.filter(belongs),
        chooseSubject(project.name, [...singles], ticked),
      )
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

/** Sets aside the lights that are not wanted. The others are ticked or unticked, but flaws and the user's unticks still hold. */
const tickOnly = (
  project: ProjectRecord,
  isWanted: (file: FileRecord, light: ProjectLight) => boolean,
  ticked = true,
): ProjectLight[] => {
  const files = new Map(lightFilesOf(project).map((file) => [file.id, file]));
  const singles = new Set(singlesAmong([...files.values()]));
  return project.lights.map((light) => {
    const file = files.get(light.fileRefId);
    if (!file) return light;
    if (!isWanted(file, light)) return { ...light, ...ASIDE };
    const { fileRefId, included, choice } = light;
    return ticked && !included && singles.has(file) && choice !== 'dropped'
      ? { fileRefId, included: true, choice: null }
      : { fileRefId, included: ticked && included, choice };
  });
};

/** Unticks every light, or ticks the good ones of the chosen subject. */
export const includeGoodLights = (id: string, ticked: boolean): void =>
  editProject(id, (project) => {
    const { included } = setupOf(project);
    const subject = {
      target: sharedBy(included, 'target'),
      filter: sharedBy(included, 'filter'),
    };
    // With every light unticked by hand, the box would do nothing.
    const isAllDropped = project.lights.every(
      ({ aside, choice }) => aside || choice === 'dropped',
    );
    const lights = project.lights.map((light) =>
      isAllDropped && !light.aside ? { ...light, choice: null } : light,
    );
    return {
      lights: tickOnly(
        { ...project, lights },
        (file, light) =>
          (light.included || !light.aside) && isOf(file, subject),
        ticked,
      ),
    };
  });

/** Ticks the lights of one target or filter, and sets the others aside. */
export const includeSubject = (id: string, wanted: Partial<Subject>): void =>
  editProject(id, (project) => {
    const subject = chooseSubject(
      project.name,
      singlesAmong(lightFilesOf(project)),
      setupOf(project).included,
      wanted,
    );
    return {
      lights: tickOnly(project, (file) => isOf(file, subject)),
    };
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
