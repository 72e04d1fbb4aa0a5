import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after } from 'node:test';

import { sirilCommand } from '../bench/siril';

/** Real frames by other makers, which the project holds no copy of. */
export const FRAMES = resolve(
  process.env.FIELDSTACK_FRAMES ?? '../shared/frames',
);
export const needsFrames = {
  skip: !existsSync(FRAMES) && 'the real frames are not here',
};

/** The rows of one of the frames' tables, as objects. */
export const readTable = (name) => {
  const [columns, ...rows] = readFileSync(join(FRAMES, name), 'utf8')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'))
    .map((line) => line.split('\t'));
  return rows.map((row) =>
    Object.fromEntries(columns.map((column, i) => [column, row[i]])),
  );
};

export const scratchFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'fieldstack-'));
  after(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** The runner's exit status and its lines of JSON. */
export const engine = (...args) => {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['run', '-s', 'engine', '--', ...args],
    {
      encoding: 'utf8',
      maxBuffer: 1 << 28,
    },
  );
  if (!stdout) throw new Error(stderr);
  return {
    status,
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
};

const PRELUDE =
  'import json, sys\nimport numpy as np\nfrom astropy.io import fits\nargs = json.loads(sys.argv[1])\n';

/** Runs a script with `np`, `fits` and `args` at hand, and parses the JSON that it prints. */
export const astropy = (script, args = {}) =>
  JSON.parse(
    execFileSync(
      process.env.FIELDSTACK_PYTHON ?? '/usr/bin/python3',
      ['-W', 'ignore', '-c', PRELUDE + script, JSON.stringify(args)],
      {
        encoding: 'utf8',
        maxBuffer: 1 << 28,
      },
    ),
  );

export const siril = (folder, commands, threads = 1) => {
  const [program, ...args] = sirilCommand(folder, folder, commands, threads);
  return execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 1 << 28,
  });
};

/** Begins "verification OK" for a file with no error and no warning. */
export const fitsverify = (path) =>
  spawnSync('fitsverify', ['-q', path], { encoding: 'utf8' }).stdout;
