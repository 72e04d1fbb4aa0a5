const {
  mkdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} = require('node:fs');
const { dirname, join, relative } = require('node:path');

const ROOT = join(__dirname, '../..');
const CACHE = join(ROOT, '.cache');

const stampOf = (inputs) =>
  inputs
    .map((input) => {
      const stats = statSync(`${ROOT}/${input}`, { throwIfNoEntry: false });
      return `${stats?.mtimeMs}:${stats?.size}`;
    })
    .join();

const isFresh = (file) => {
  if (!statSync(`${file}.json`, { throwIfNoEntry: false })) return false;
  const { inputs, stamp } = JSON.parse(readFileSync(`${file}.json`, 'utf8'));
  return stamp === stampOf(inputs);
};

// Another run may be reading it.
const replace = (file, contents) => {
  const partial = `${file}.${process.pid}.partial`;
  writeFileSync(partial, contents);
  renameSync(partial, file);
};

/**
 * The path of a TypeScript entry as one file that Node runs as it is, rebuilt
 * when a source has changed. A loader would cost each run and thread 0.3 s.
 */
const bundled = (entry) => {
  const file = join(CACHE, entry.replace(/\.ts$/, '.js'));
  if (isFresh(file)) return file;
  const { outputFiles, metafile } = require('esbuild').buildSync({
    absWorkingDir: ROOT,
    entryPoints: [entry],
    bundle: true,
    platform: 'node',
    target: 'node20',
    outfile: file,
    // This file finds the project by its own place.
    external: ['./tools/engine/bundle.js'],
    metafile: true,
    write: false,
  });
  const inputs = [relative(ROOT, __filename), ...Object.keys(metafile.inputs)];
  mkdirSync(dirname(file), { recursive: true });
  replace(file, outputFiles[0].contents);
  replace(`${file}.json`, JSON.stringify({ inputs, stamp: stampOf(inputs) }));
  return file;
};

module.exports = { bundled };
