export const ALIGNMENTS = ['none', 'translation'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];
