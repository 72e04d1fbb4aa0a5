import { nightRecords } from '@/stores/build-all.store';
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
    ...nightRecords
      .all()
      .flatMap(({ frames }) => frames.map(({ fileRefId }) => fileRefId)),
    ...useBuilder.getState().frames.flatMap(({ file }) => file?.id ?? []),
  ]);

export const mastersOfFile = masterRecords.index(({ fileRefId }) => fileRefId);

/** Makes every holder of a key of `heirs` hold its value. */
export const repointHolders = (heirs: Map<string, string>): void => {
  if (heirs.size === 0) return;
  const repoint = <T extends { fileRefId: string }>(holder: T): T => ({
    ...holder,
    fileRefId: heirs.get(holder.fileRefId) ?? holder.fileRefId,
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
  masterRecords.put([...heirs.keys()].flatMap(mastersOfFile).map(repoint));
  for (const { id, frames } of nightRecords.all())
    nightRecords.patch(id, { frames: repointList(frames) });
  projectRecords.put(
    projectRecords
      .all()
      .filter((project) =>
        fileIdsOfProject(project).some((id) => heirs.has(id)),
      )
      .map(repointProject),
  );
};

/** For a master whose file has been saved over. Slots that had chosen it take `heir`, if that fits them. */
export const retireMaster = (
  { id, type, name }: MasterRecord,
  heir: MasterRecord,
): void => {
  for (const project of projectRecords.all()) {
    const { chosenMasters, removedMasters } = project;
    if (chosenMasters[type] !== id) continue;
    const fits = heir.type === type;
    projectRecords.patch(project.id, {
      chosenMasters: { ...chosenMasters, [type]: fits ? heir.id : null },
      removedMasters: fits
        ? removedMasters
        : { ...removedMasters, [type]: name },
    });
  }
  masterRecords.remove(id);
};
