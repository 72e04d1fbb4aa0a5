export type UseArrowKeys = (onStep: ((by: number) => void) | null) => void;

/** Phones swipe; only the web build has a keyboard. */
export const useArrowKeys: UseArrowKeys = () => {};
