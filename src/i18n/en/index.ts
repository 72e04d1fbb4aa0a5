import { calibration } from './calibration';
import { checks } from './checks';
import { choice } from './choice';
import { common } from './common';
import { faults } from './faults';
import { files } from './files';
import { library } from './library';
import { masters } from './masters';
import { matching } from './matching';
import { projects } from './projects';
import { settings } from './settings';
import { stacking } from './stacking';
import { viewer } from './viewer';

export const en = {
  common,
  faults,
  library,
  files,
  viewer,
  checks,
  matching,
  choice,
  masters,
  calibration,
  stacking,
  projects,
  settings,
};
