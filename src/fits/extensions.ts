import { findNumber, findText, paddedToBlock } from './cards';
import { Fault } from './fault';
import type { ByteSource } from './file';
import type { HeaderUnit } from './header-unit';
import { readHeaderUnit, readText } from './header-unit';
import { holdsData, readAxes } from './shape';

// Enough to name the cause; nothing in an extension is ever shown.
const MOST_EXTENSIONS = 16;

const endOf = ({ cards, dataOffset }: HeaderUnit): number => {
  const axes = readAxes(cards);
  const samples = holdsData(axes) ? axes.reduce((a, b) => a * b) : 0;
  const sampleBytes = Math.abs(findNumber(cards, 'BITPIX') ?? 8) / 8;
  const heap = Math.abs(findNumber(cards, 'PCOUNT') ?? 0);
  return dataOffset + paddedToBlock(sampleBytes * (samples + heap));
};

/** Why a file whose primary unit has no pixels cannot be opened. */
export const explainEmptyPrimary = async (
  source: ByteSource,
  primary: HeaderUnit,
): Promise<Fault> => {
  if (findText(primary.cards, 'GROUPS') === 'T') {
    return new Fault('no-image', { key: 'faults.randomGroups' });
  }
  let hasTable = false;
  let offset = endOf(primary);
  for (let seen = 0; seen < MOST_EXTENSIONS && offset < source.size; seen++) {
    if ((await readText(source, offset, 8)) !== 'XTENSION') break;
    const unit = await readHeaderUnit(source, offset);
    if (findText(unit.cards, 'ZIMAGE') === 'T') return new Fault('compressed');
    if (findText(unit.cards, 'XTENSION') !== 'IMAGE') hasTable = true;
    else if (holdsData(readAxes(unit.cards))) {
      return new Fault('no-image', { key: 'faults.extensionOnly' });
    }
    offset = endOf(unit);
  }
  return new Fault(
    'no-image',
    hasTable ? { key: 'faults.tableOnly' } : undefined,
  );
};
