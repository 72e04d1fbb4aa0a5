import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { READING_CONTRACT } from '@testing/reading-contract';

import { nodeFile } from '../node-files';

const folder = mkdtempSync(join(tmpdir(), 'fieldstack-'));
const path = join(folder, 'frame.fits');

afterAll(() => rmSync(folder, { recursive: true }));

test.each(Object.entries(READING_CONTRACT))('%s', (_, check) =>
  check(async (bytes) => {
    writeFileSync(path, bytes);
    return { open: nodeFile(path).open, remove: () => rmSync(path) };
  }),
);
