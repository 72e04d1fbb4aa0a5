import { writeOutput } from '@/actions/files/outputs';
import { attempt, runJob } from '@/actions/jobs';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import { planSampleNight } from '@/imaging/simulation/sample-night';
import type { FileRecord } from '@/stores/files.store';
import { LIBRARY } from '@/stores/library.store';

import { listFolder } from './folders';

const writeSampleNight = async (job: Job): Promise<FileRecord[]> => {
  const night = planSampleNight();
  const records: FileRecord[] = [];
  for (const { name, encode } of night) {
    const { record } = await writeOutput(name, 'kept', job, (sink) =>
      sink.write(0, encode()),
    );
    await job.checkpoint();
    const [done, total] = [records.push(record), night.length];
    reportFrames(job, 'reading', done, total);
  }
  return records;
};

/** Lists a simulated night as a folder of this name. */
export const makeSampleNight = (name: string): Promise<void> =>
  attempt(LIBRARY, async () => {
    const records = await runJob(LIBRARY, writeSampleNight, {
      alongside: true,
    });
    listFolder(name, null, records);
  });
