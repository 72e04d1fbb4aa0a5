import { accessOf } from '@/actions/files/checks';
import { frameFileOf } from '@/actions/files/files';
import { isFault } from '@/fits/fault';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Masters } from '@/imaging/calibration/masters';
import type { CalibratedGroup } from '@/imaging/choice/choose-masters';
import type { ChoiceRequest } from '@/imaging/choice/request';
import { findingsThatHold } from '@/imaging/choice/request';
import { settleChoice } from '@/imaging/choice/settle-choice';
import type { Job } from '@/imaging/job';
import { matchMaster } from '@/imaging/matching/match';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';
import { projectRecords } from '@/stores/project.store';

export interface GroupLight {
  key: string;
  info: FrameInfo;
  file: FileRecord;
}

export type ProjectMaster = ListedMaster & { key: string; lost: boolean };
export type ProjectGroup = CalibratedGroup<GroupLight, ProjectMaster>;
export type ProjectRequest = ChoiceRequest<GroupLight, ProjectMaster>;

const keyOf = ({ fingerprint, id }: FileRecord): string => fingerprint ?? id;

export const isCleared = ({ file }: ListedMaster): boolean =>
  accessOf(file) === 'cleared';

/** A master that the system has cleared is gone for good, so the same one built again takes its place. */
const orRebuilt = (
  master: ProjectMaster,
  masters: ProjectMaster[],
): ProjectMaster => {
  const isRebuilt = ({ type, info, lost, createdAt }: ProjectMaster): boolean =>
    type === master.type &&
    !lost &&
    createdAt >= master.createdAt &&
    matchMaster(type, info, { kind: 'lights', frames: [master.info] }).fit ===
      'full';
  return (isCleared(master) && masters.find(isRebuilt)) || master;
};

/** What the choice of masters is asked, for these lights of a project. */
export const requestFor = (
  { chosenMasters, fitDark, findings = {} }: ProjectRecord,
  lights: FileRecord[],
  library: ListedMaster[],
): ProjectRequest => {
  const masters = library.map((master) => ({
    ...master,
    key: keyOf(master.file),
    lost: master.file.accessState !== 'ok',
  }));
  const byHand: Masters<ProjectMaster> = {};
  for (const type of MASTER_TYPES) {
    const chosen = chosenMasters[type];
    if (chosen === undefined) continue;
    const master = masters.find(
      (own) => own.id === chosen && own.type === type,
    );
    byHand[type] = master ? orRebuilt(master, masters) : null;
  }
  return {
    lights: lights.map((file) => ({
      key: keyOf(file),
      info: infoOf(file),
      file,
    })),
    masters,
    byHand,
    fitDark,
    findings,
  };
};

/** The masters that a slot holds, each once, in the order of their groups. */
export const takenFor = (
  type: MasterType,
  groups: ProjectGroup[],
  { byHand }: ProjectRequest,
): ProjectMaster[] => [
  ...new Set(
    [
      byHand[type],
      ...groups.map(({ picks }) => picks[type].taken?.master),
    ].flatMap((master) => master ?? []),
  ),
];

/** Makes the pixel checks that `request` lacks, and stores them with the project even if it is cancelled. */
export const checkPixels = async (
  projectId: string,
  request: ProjectRequest,
  job: Job,
): Promise<void> => {
  const findings = { ...request.findings };
  try {
    await settleChoice(
      { ...request, findings },
      ({ file }) => frameFileOf(file),
      job,
    );
  } catch (error) {
    // A master that turns out to be lost changes the choice, and is asked for only if it is still the best.
    const isNewlyLost = ({ lost, fileRefId }: ProjectMaster): boolean =>
      !lost && fileRecords.find(fileRefId)?.accessState !== 'ok';
    if (isFault(error, 'cancelled') || !request.masters.some(isNewlyLost))
      throw error;
  } finally {
    const project = projectRecords.find(projectId);
    const found = Object.keys(findings).filter(
      (light) => findings[light] !== request.findings[light],
    );
    if (project && found.length > 0) {
      // Another check may have stored its own meanwhile.
      const all = { ...project.findings };
      for (const light of found)
        all[light] = { ...all[light], ...findings[light] };
      const keys = new Set([
        ...[...request.lights, ...request.masters].map(({ key }) => key),
        ...project.lights
          .flatMap(({ fileRefId }) => fileRecords.find(fileRefId) ?? [])
          .map(keyOf),
      ]);
      projectRecords.patch(projectId, {
        findings: findingsThatHold(all, keys),
      });
    }
  }
};
