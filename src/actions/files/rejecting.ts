import { BUILD_ALL, buildAllRecords } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { useBuilder } from '@/stores/master-builder.store';
import { projectRecords } from '@/stores/project.store';

/** A tick outranks a rejection only if it was set after it. */
const dropStoredTicks = (id: string): void => {
  for (const project of projectRecords.all()) {
    const at = project.lights.findIndex(({ fileRefId }) => fileRefId === id);
    if (project.lights[at]?.choice === 'kept')
      projectRecords.patch(project.id, {
        lights: project.lights.map((light, n) =>
          n === at ? { ...light, choice: null } : light,
        ),
      });
  }
  const frames = buildAllRecords.find(BUILD_ALL)?.frames ?? [];
  const ticked = frames.find((frame) => frame.fileRefId === id && frame.ticked);
  if (ticked)
    buildAllRecords.patch(BUILD_ALL, {
      frames: frames.map((frame) =>
        frame === ticked ? { ...frame, ticked: undefined } : frame,
      ),
    });
};

const tellDraft = (id: string, rejected: boolean): void =>
  useBuilder.setState(({ frames }) => ({
    frames: frames.map((frame) =>
      frame.file?.id === id
        ? {
            ...frame,
            file: { ...frame.file, rejected },
            tickedByUser: rejected ? undefined : frame.tickedByUser,
          }
        : frame,
    ),
  }));

/** Marks a frame as rejected, in every list that holds it. Its file is not touched. */
export const setRejected = (id: string, rejected: boolean): void => {
  fileRecords.patch(id, { rejected });
  if (rejected) dropStoredTicks(id);
  tellDraft(id, rejected);
};
