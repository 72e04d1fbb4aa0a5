import type { FaultCode } from '@/fits/fault';
import { Fault, toFault } from '@/fits/fault';

const CAUSES: Record<string, FaultCode> = {
  NotFoundError: 'moved',
  TypeMismatchError: 'moved',
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  QuotaExceededError: 'disk-full',
  NotReadableError: 'io',
};

export const rethrowAsFault = (error: unknown): never => {
  const code = error instanceof DOMException ? CAUSES[error.name] : undefined;
  throw code ? new Fault(code) : toFault(error);
};

/** A dialog's answer, or null if the user closed it. */
export const unlessDismissed = <T>(
  dialog: Promise<T>,
  refusal: 'files.dialogRefused' | 'files.cannotShare' = 'files.dialogRefused',
): Promise<T | null> =>
  dialog.catch((error: Error) => {
    if (error.name === 'AbortError') return null;
    throw new Fault('io', { key: refusal });
  });
