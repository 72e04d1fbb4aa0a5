// Times work through the screens in Chromium, beside the runner, on sizes that nothing was tuned to.
// Arguments name the jobs to run; with none, all run.
import { rmSync } from 'node:fs';

import { openApp, stopBrowser } from '../app';
import * as jobs from './jobs';
import * as library from './library';
import { folder } from './rig';
import * as viewer from './viewer';

const JOBS = { ...jobs, ...library, ...viewer };
const asked = process.argv.slice(2);

const main = async () => {
  console.log('| Job | Screens | Runner | Ratio |\n| --- | --- | --- | --- |');
  for (const name of asked.length > 0 ? asked : Object.keys(JOBS)) {
    const app = await openApp();
    await JOBS[name](app);
    if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
    await app.context.close();
  }
};

main().finally(async () => {
  await stopBrowser();
  rmSync(folder, { recursive: true });
});
