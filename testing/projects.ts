import { registerFile } from '@/actions/files/files';
import { addMaster } from '@/actions/masters/masters';
import { addLights } from '@/actions/project/lights';
import { addProject, editProject } from '@/actions/project/project';
import { useQuestion } from '@/stores/question.store';

import { memoryFits } from './frames';
import { createNight } from './lights';
import { files } from './memory-files';

const CAMERA = { EXPTIME: 60, GAIN: 100 };

/** A small frame on the user's disk, about `level` counts bright. */
export const putFrame = (path, { level = 1000, width = 16, ...cards } = {}) =>
  files.put(
    path,
    memoryFits(
      { width, height: 12 },
      Array.from({ length: width * 12 }, (_, i) => level + (i % 5)),
      { cards: { ...CAMERA, ...cards } },
    ).bytes,
  );

export const putMaster = async (type, path, options = {}) =>
  addMaster(
    await registerFile(putFrame(path, { level: 100, ...options })),
    type,
  );

/** A project of starless lights named light1.fits and on, which it does not align. */
export const putProject = async (name = 'M 27', count = 3, cards = {}) => {
  const id = addProject(name);
  files.queuePick(
    ...Array.from({ length: count }, (_, n) =>
      putFrame(`light${n + 1}.fits`, { level: 1000 + n, ...cards }),
    ),
  );
  await addLights(id, 'files');
  editProject(id, () => ({ alignment: 'none' }));
  return id;
};

/** A project of starry 60 s lights, 1.fits and on. Those at the places in `clouded` lose most of their stars' light. */
export const putStarryProject = async (
  count = 5,
  clouded = [],
  night = createNight(),
) => {
  const id = addProject('M 31');
  const cloud = (light) => light.map((value) => 1000 + (value - 1000) / 4);
  files.queuePick(
    ...Array.from({ length: count }, (_, n) =>
      files.put(
        `${n + 1}.fits`,
        memoryFits(
          night.sensor,
          night.counts(n, 0, clouded.includes(n) ? cloud : undefined),
          { cards: CAMERA },
        ).bytes,
      ),
    ),
  );
  await addLights(id, 'files');
  return id;
};

/** Gives the next question this answer, and resolves to that question. */
export const answerNext = (value) =>
  new Promise((resolve) => {
    const stop = useQuestion.subscribe(({ question }) => {
      if (!question) return;
      stop();
      question.answer(value);
      resolve(question);
    });
  });

/** Puts in-memory files on the user's disk, under their own names. */
export const putFiles = (memoryFiles) =>
  memoryFiles.map(({ name, bytes }) => files.put(name, bytes));

/** Lists an in-memory file as a master of the type that it states. */
export const putMasterFile = async (file) => {
  const record = await registerFile(putFiles([file])[0]);
  return addMaster(record, record.info.imageType);
};
