declare module 'scheduler' {
  export const unstable_LowPriority: number;
  export function unstable_scheduleCallback(
    priority: number,
    callback: () => void,
  ): unknown;
}
