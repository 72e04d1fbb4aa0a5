import type { LabelKey, Phrase } from '@/i18n/phrase';

const HEADINGS: Partial<Record<LabelKey, LabelKey>> = {
  'stacking.otherSize': 'stacking.skipped.size',
  'stacking.otherPattern': 'stacking.skipped.colour',
  'stacking.xTrans': 'stacking.skipped.colour',
  'stacking.aStack': 'stacking.skipped.processed',
  'stacking.calibrated': 'stacking.skipped.processed',
  'stacking.notAStack': 'stacking.skipped.raw',
  'stacking.notCalibrated': 'stacking.skipped.raw',
  'stacking.notALight': 'stacking.skipped.notALight',
  'stacking.blank': 'stacking.skipped.blank',
  'stacking.copy': 'stacking.skipped.copy',
  'stacking.blocked': 'stacking.skipped.blocked',
  'stacking.turned': 'stacking.skipped.turned',
};

/** A few words that the lights skipped for one kind of reason share, whatever their figures. */
export const skipHeading = ({ key, values }: Phrase): LabelKey =>
  key === 'stacking.judged'
    ? (values!.name as Phrase).key
    : (HEADINGS[key] ?? 'stacking.skipped.unmatched');
