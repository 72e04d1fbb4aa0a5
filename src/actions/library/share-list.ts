import type { JudgedLight } from '@/actions/figures/measuring';
import { judgedLightsOf, measureAll } from '@/actions/figures/measuring';
import { attempt, runJob } from '@/actions/jobs';
import type { Cell } from '@/helpers/csv';
import { toCsv } from '@/helpers/csv';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { isCalibration } from '@/stores/frame-kinds';
import { LIBRARY } from '@/stores/library.store';

// Scripts read the list, so its words are the same in every language.

const VERDICTS: Record<LightVerdict['kind'], string> = {
  good: 'good',
  soft: 'soft',
  trailed: 'trailed',
  cloud: 'cloud',
  brightSky: 'bright sky',
};

const rounded = (value: number | null = null, digits: number): Cell =>
  value === null ? null : Number(value.toPrecision(digits));

const isShort = ({ accessState }: FileRecord): boolean =>
  accessState === 'short';

const COLUMNS: Record<string, (file: FileRecord, light?: JudgedLight) => Cell> =
  {
    path: ({ folder, displayName }) =>
      folder ? `${folder}/${displayName}` : displayName,
    time: ({ info }) => info.dateObs,
    filter: ({ info }) => info.filter,
    exposure: ({ info }) => info.exposureSec,
    radius: (_, light) => rounded(light?.figures.hfr, 4),
    stars: (_, light) => light?.figures.count ?? null,
    sky: (_, light) => rounded(light?.figures.sky, 6),
    verdict: (file, light) =>
      isShort(file)
        ? 'cut short'
        : light?.verdict
          ? VERDICTS[light.verdict.kind]
          : null,
    kept: (file) => (file.rejected || isShort(file) ? 'no' : 'yes'),
  };

const isJudged = (file: FileRecord): boolean => !isCalibration(file);

/** Hands over the judging of these frames as `name`.csv, a row for each in the order given. */
export const shareList = (name: string, frames: FileRecord[]): Promise<void> =>
  attempt(LIBRARY, async () => {
    await runJob(LIBRARY, (job) => measureAll(frames.filter(isJudged), job), {
      alongside: true,
    });
    const listed = frames.flatMap(({ id }) => fileRecords.find(id) ?? []);
    const judged = judgedLightsOf(listed.filter(isJudged));
    const rows = listed.map((file) =>
      Object.values(COLUMNS).map((cell) => cell(file, judged.get(file.id))),
    );
    await files.shareCsv(name, toCsv([Object.keys(COLUMNS), ...rows]));
  });
