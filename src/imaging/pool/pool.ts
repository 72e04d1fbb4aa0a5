/** Where a job's heavy loops run. */
export interface Pool {
  readonly threads: number;
}

export const IN_PLACE: Pool = { threads: 1 };
