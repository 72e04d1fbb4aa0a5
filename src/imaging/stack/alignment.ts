export const ALIGNMENTS = ['none', 'translation', 'rotation'] as const;
export type Alignment = (typeof ALIGNMENTS)[number];

export const STACK_DEFAULTS = {
  alignment: 'rotation',
  method: 'sigma',
} as const;
