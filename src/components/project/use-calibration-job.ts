import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import type { CalibrationInput } from '@/actions/calibration';
import { runJob } from '@/actions/jobs';
import type { ProjectSetup } from '@/actions/project-setup';
import { explainFault } from '@/fits/fault';
import type { Phrase } from '@/i18n/phrase';
import type { Job, JobStatus } from '@/imaging/job';
import { warnOfDifferences } from '@/imaging/matching/match';

/** With neither a result nor a failure, it is running or has no light to run on. */
export interface CalibrationJob<T> {
  result?: T;
  failure?: Phrase;
  status?: JobStatus;
  retry(): void;
}

/** Runs `work` on a project's reference light and masters, and again whenever one of them changes. */
export const useCalibrationJob = <T>(
  work: (input: CalibrationInput, job: Job, signal: AbortSignal) => Promise<T>,
  { usable, masters }: ProjectSetup,
): CalibrationJob<T> => {
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<
    Omit<CalibrationJob<T>, 'retry'> & { key?: string }
  >({});
  const [light] = usable;
  const lights = usable.map(({ info }) => info);
  const input = useRef<CalibrationInput | undefined>(undefined);
  input.current = light && { light, lights, masters };
  const key = JSON.stringify([
    tries,
    // Ticking another light matters only if it changes what there is to warn of.
    masters.map(({ type, info }) => [
      type,
      warnOfDifferences(type, info, lights),
    ]),
    [light, ...masters.map(({ file }) => file)].map(
      (file) =>
        file && [file.id, file.info, file.accessState, file.patternByHand],
    ),
  ]);

  const current = state.key === key ? state : {};
  // Behind another screen, unfinished work would only slow that one down.
  const wanted = useIsFocused() || current.result !== undefined;

  useEffect(() => {
    const given = input.current;
    if (!given || !wanted) return;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (next: typeof state): void => {
      if (!signal.aborted) setState({ ...next, key });
    };
    runJob((job) => work(given, job, signal), {
      signal,
      onStatus: (status) => show({ status }),
    }).then(
      (result) => show({ result }),
      (error: unknown) => show({ failure: explainFault(error) }),
    );
    return () => controller.abort();
  }, [key, wanted, work]);

  return { ...current, retry: () => setTries(tries + 1) };
};
