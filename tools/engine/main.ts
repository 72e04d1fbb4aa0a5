import { explainFault, isFault } from '@/fits/fault';

import { calibrate } from './calibrate';
import type { Command } from './command';
import { inEnglish, print, UsageError } from './command';
import { info } from './info';
import { master } from './master';
import { masters } from './masters';
import { stack } from './stack';

const COMMANDS = new Map<string, Command>([
  ['info', info],
  ['calibrate', calibrate],
  ['master', master],
  ['masters', masters],
  ['stack', stack],
]);

const run = async ([name = '', ...args]: string[]): Promise<void> => {
  const command = COMMANDS.get(name);
  if (!command)
    throw new UsageError(`Commands: ${[...COMMANDS.keys()].join(', ')}`);
  await command(args);
};

run(process.argv.slice(2)).catch((error: Error) => {
  print(
    isFault(error)
      ? { error: error.code, message: inEnglish(explainFault(error)) }
      : { error: 'bad-input', message: error.message },
  );
  process.exitCode = 1;
});
