import { useEffect, useState } from 'react';

import { measureMasterFile } from '@/actions/masters/masters';
import type { Fault } from '@/fits/fault';
import { toFault } from '@/fits/fault';
import type { MasterType } from '@/fits/frame-info';
import type { MasterFigures } from '@/imaging/masters/building/figures';
import type { Making } from '@/imaging/masters/building/master-header';

interface Measured {
  figures?: MasterFigures;
  making?: Making;
  fault?: Fault;
}

/** Read from the file, so that they hold after a relink. A new `version` reads again. */
export const useFigures = (
  fileId: string,
  type: MasterType,
  version: string,
): Measured => {
  const [measured, setMeasured] = useState<Measured>({});
  useEffect(() => {
    const signal = { aborted: false };
    setMeasured({});
    void measureMasterFile(fileId, type, signal)
      .catch((error: unknown) => ({ fault: toFault(error) }))
      .then((result) => signal.aborted || setMeasured(result));
    return () => {
      signal.aborted = true;
    };
  }, [fileId, type, version]);
  return measured;
};
