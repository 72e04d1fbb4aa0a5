import { freshInstall } from '@testing/fresh-install';
import { files } from '@testing/memory-files';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import { checkAccess, registerFiles } from '@/actions/files/files';
import { runJob } from '@/actions/jobs';
import { launch } from '@/actions/launch';
import { createJob } from '@/imaging/job';
import { encodeRawFile } from '@/imaging/simulation/raw-file';
import { figuresOf, figuresRecords } from '@/stores/figures.store';
import { fileRecords } from '@/stores/files.store';
import { flushRecords } from '@/stores/record-storage';

import {
  giveWay,
  judgedLightsOf,
  measureAll,
  useFigures,
  useJudgedLights,
  useVerdict,
} from '../measuring';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const SIDE = 160;

/** Sixteen Gaussian stars, whose half-flux radius is 1.18 sigma. */
const putLight = (n, sigma = 1.5, cards = {}) => {
  let seed = n + 1;
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const values = Array.from({ length: SIDE * SIDE }, (_, i) => {
    const [x, y] = [i % SIDE, Math.floor(i / SIDE)];
    const cell = Math.floor(x / 40) + 4 * Math.floor(y / 40);
    const r2 =
      ((x % 40) - 14 - ((cell * 7) % 13)) ** 2 +
      ((y % 40) - 14 - ((cell * 5) % 11)) ** 2;
    const star =
      ((20000 + 2000 * cell) / sigma ** 2) * Math.exp(-r2 / 2 / sigma ** 2);
    return Math.round(1000 + 20 * (random() + random()) + star);
  });
  return files.put(
    `${n}.fits`,
    encodeRawFile(
      { width: SIDE, height: SIDE, channels: 1 },
      values,
      { EXPTIME: 60, ...cards },
      16,
    ),
  );
};

const addLights = async (...locations) => {
  const { records } = await registerFiles(locations);
  const lastOpenedAt = new Date().toISOString();
  fileRecords.put(records.map((record) => ({ ...record, lastOpenedAt })));
  return records.map(({ id }) => fileRecords.find(id));
};
const addNight = () =>
  addLights(...[0, 1, 2, 3, 4, 5].map((n) => putLight(n, n === 2 ? 3 : 1.5)));
const pause = () => new Promise((resolve) => setTimeout(resolve, 300));

beforeEach(async () => {
  await freshInstall();
  await launch();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

test('a list is measured from its visible row on, and judged, with no change to a file record', async () => {
  const lights = await addNight();
  const order = [];
  const stop = figuresRecords.watch(([{ after }]) =>
    order.push(fileRecords.find(after.id).displayName[0]),
  );
  const table = fileRecords.use.getState();
  const { result } = renderHook(() => [
    useJudgedLights(lights),
    useFigures(lights[4].id),
  ]);
  await waitFor(() => expect(result.current[0].size).toBe(6));
  stop();

  expect(order.join('')).toBe('450123');
  expect(result.current[1].hfr).toBeCloseTo(1.18 * 1.5, 0);
  expect(
    lights.map(({ id }) => result.current[0].get(id).verdict.kind),
  ).toEqual(['good', 'good', 'soft', 'good', 'good', 'good']);
  expect(fileRecords.use.getState()).toBe(table);
});

test('a long night is judged after its rows are drawn, and a new frame blanks no verdict', async () => {
  const night = await addNight();
  await measureAll(night, createJob());
  const copies = Array.from({ length: 300 }, (_, n) => {
    const id = `copy${n}`;
    figuresRecords.put({ ...figuresRecords.find(night[n % 2].id), id });
    return { ...night[n % 2], id };
  });
  const shown = [];
  const { rerender } = renderHook(
    (lights) => {
      const light = useJudgedLights(lights).get(night[2].id);
      const kind = useVerdict(light)?.kind;
      const state = `${kind}${light.isPending ? ', pending' : ''}`;
      useEffect(() => void shown.push(state), [state]);
    },
    { initialProps: [...night, ...copies.slice(1)] },
  );
  await waitFor(() => expect(shown).toEqual(['undefined, pending', 'soft']));
  rerender([...night, ...copies]);
  await waitFor(() =>
    expect(shown.slice(2)).toEqual(['soft, pending', 'soft']),
  );
});

test.each([
  ['a job', (work) => runJob('other', () => work)],
  ["the Viewer's step", giveWay],
])('measuring waits for %s', async (_what, hold) => {
  const lights = await addNight();
  let finish;
  const held = hold(new Promise((resolve) => (finish = resolve)));
  renderHook(() => useJudgedLights(lights));
  await pause();
  expect(figuresRecords.count()).toBe(0);
  finish();
  await held;
  await waitFor(() => expect(figuresRecords.count()).toBe(6));
});

test('figures are kept across a launch, until the pattern or the frame changes', async () => {
  const lights = await addNight();
  await measureAll(lights, createJob());
  await flushRecords();
  await launch();
  const now = () => lights.map(({ id }) => fileRecords.find(id));
  expect(judgedLightsOf(now()).size).toBe(6);

  fileRecords.patch(lights[0].id, { patternByHand: 'RGGB' });
  putLight(1, 3);
  await checkAccess(lights[1].id);
  expect(now().map((file) => !!figuresOf(file))).toEqual([
    false,
    false,
    true,
    true,
    true,
    true,
  ]);
  await measureAll(lights, createJob());
  expect(figuresOf(now()[1]).hfr).toBeCloseTo(1.18 * 3, 0);
});

test('figures from before doubled stars were sought judge nothing, and are measured again', async () => {
  const lights = await addNight();
  await measureAll(lights, createJob());
  const kept = figuresRecords.find(lights[0].id);
  figuresRecords.put({
    ...kept,
    figures: { ...kept.figures, hfr: 9, jump: null },
  });
  expect(judgedLightsOf(lights).has(kept.id)).toBe(false);
  const { result } = renderHook(() => useJudgedLights(lights));
  await waitFor(() =>
    expect(result.current.get(kept.id)?.verdict.kind).toBe('good'),
  );
});

test('a dark and an unreadable light have no figures, and hold up nothing', async () => {
  const lights = await addLights(
    putLight(0, 1.5, { IMAGETYP: 'Dark' }),
    putLight(1),
    putLight(2),
  );
  files.put('1.fits', files.file('1.fits').bytes.slice(0, 5000));
  const { result } = renderHook(() => lights.map(({ id }) => useFigures(id)));
  await waitFor(() =>
    expect(result.current).toEqual([null, null, expect.any(Object)]),
  );
  expect(figuresRecords.count()).toBe(1);
});
