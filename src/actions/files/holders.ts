import { buildAllRecords } from '@/stores/build-all.store';
import { useBuilder } from '@/stores/master-builder.store';
import type { MasterRecord } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';
import { fileIdsOfProject, projectRecords } from '@/stores/project.store';
import type { RecordStore } from '@/stores/record-store';

// Everything but the Library that refers to file records.

const inUseOrStored = <T>(store: RecordStore<T>): T[] => [
  ...store.all(),
  ...store.stillStored(),
];

export const heldFileIds = (): Set<string> =>
  new Set([
    ...inUseOrStored(masterRecords).map(({ fileRefId }) => fileRefId),
    ...inUseOrStored(projectRecords).flatMap(fileIdsOfProject),
    ...buildAllRecords
      .all()
      .flatMap(({ frames }) => frames.map(({ fileRefId }) => fileRefId)),
    ...useBuilder.getState().frames.flatMap(({ file }) => file?.id ?? []),
  ]);

export const mastersOfFile = masterRecords.index(({ fileRefId }) => fileRefId);

/** Replaces file ids wherever they are referred to. `newIds` maps each old id to its new one. */
export const repointHolders = (newIds: Map<string, string>): void => {
  if (newIds.size === 0) return;
  const repoint = <T extends { fileRefId: string }>(holder: T): T => ({
    ...holder,
    fileRefId: newIds.get(holder.fileRefId) ?? holder.fileRefId,
  });
  const repointList = <T extends { fileRefId: string }>(list: T[]): T[] => {
    const listed = new Set<string>();
    return list
      .map(repoint)
      .filter(
        ({ fileRefId }) => !listed.has(fileRefId) && listed.add(fileRefId),
      );
  };
  const repointProject = ({
    lights,
    result,
    ...project
  }: ProjectRecord): ProjectRecord => ({
    ...project,
    lights: repointList(lights),
    result: result && {
      ...repoint(result),
      skipped: repointList(result.skipped),
    },
  });
  masterRecords.put([...newIds.keys()].flatMap(mastersOfFile).map(repoint));
  for (const { id, frames } of buildAllRecords.all())
    buildAllRecords.patch(id, { frames: repointList(frames) });
  projectRecords.put(
    projectRecords
      .all()
      .filter((project) =>
        fileIdsOfProject(project).some((id) => newIds.has(id)),
      )
      .map(repointProject),
  );
};

/** For a master whose file has been saved over. Slots that had chosen it take `replacement`, if that fits them. */
export const retireMaster = (
  { id, type, name }: MasterRecord,
  replacement: MasterRecord,
): void => {
  for (const project of projectRecords.all()) {
    const { chosenMasters, removedMasters } = project;
    if (chosenMasters[type] !== id) continue;
    const fits = replacement.type === type;
    projectRecords.patch(project.id, {
      chosenMasters: { ...chosenMasters, [type]: fits ? replacement.id : null },
      removedMasters: fits
        ? removedMasters
        : { ...removedMasters, [type]: name },
    });
  }
  masterRecords.remove(id);
};
