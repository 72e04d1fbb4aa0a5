import { memoryFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { isFault } from '../fault';
import { findFrameLimitFault } from '../limits';
import { shapeOf } from '../shape';

const passes = async (work) => {
  try {
    return await work();
  } catch (error) {
    if (!isFault(error, 'too-large', 'unsupported')) throw error;
  }
};
const opens = (cards) =>
  passes(() => memoryFrame({ width: 1, height: 1 }, [0], { cards }));

testLimit('a frame 10,000 px wide may be tall', 25_000, 25_001, (height) =>
  passes(() => shapeOf([10_000, height])),
);
testLimit('a side may be long', 65_535, 65_536, (width) =>
  passes(() => shapeOf([width, 1])),
);
testLimit(
  'a job may have frames',
  1000,
  1001,
  (count) => !findFrameLimitFault(count),
);
testLimit('BSCALE may be large', 9e27, 1.1e28, (BSCALE) => opens({ BSCALE }));
testLimit('a header may have cards', 35_900, 36_100, (length) =>
  opens(Object.fromEntries(Array.from({ length }, (_, n) => [`K${n}`, n]))),
);
