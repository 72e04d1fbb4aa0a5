export const COMBINE_METHODS = ['median', 'mean', 'sigma'] as const;
export type CombineMethod = (typeof COMBINE_METHODS)[number];

export const KAPPA = { min: 1.5, max: 5, initial: 2.5 } as const;
