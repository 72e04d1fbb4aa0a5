import type { HeaderCard } from './cards';
import { makeCard } from './cards';

const DWARF_MASTER =
  /^(dark|bias|flat)(?:_exp_([\d.]+))?_gain_(\d+)_bin_(\d)(?:_(-?\d+)C)?(?:_stack_(\d+))?(?![a-z\d])/i;
const KEYS = [
  'IMAGETYP',
  'EXPTIME',
  'GAIN',
  'XBINNING',
  'CCD-TEMP',
  'NCOMBINE',
];

/** The settings that a Dwarf's ready-made master states only in its file name. */
export const cardsInName = (fileName: string): HeaderCard[] => {
  const values =
    DWARF_MASTER.exec(fileName.split(/[/\\]/).pop()!)?.slice(1) ?? [];
  return values.flatMap((value, i) =>
    value ? [makeCard(KEYS[i]!, value)] : [],
  );
};
