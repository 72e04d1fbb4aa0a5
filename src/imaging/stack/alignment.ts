export const ALIGNMENTS = ['none', 'translation'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export const STACK_DEFAULTS = {
  alignment: 'translation',
  method: 'sigma',
} as const;
