const ISO = ['ISO', 'ISOSPEED'] as const;

/** The names that programs give to one fact, in the order that they are tried. */
export const KEYWORDS = {
  type: ['IMAGETYP', 'FRAME', 'FRAMETYP', 'CALFRAME'],
  exposure: ['EXPTIME', 'EXPOSURE', 'EXP'],
  totalExposure: ['LIVETIME', 'TOTALEXP'],
  frameCount: ['NCOMBINE', 'STACKCNT', 'NIMAGES', 'SNAPSHOT', 'NUMFRAME'],
  // Where there is a GAINDB, as on a Unistellar, GAIN is electrons a count.
  gain: ['GAINDB', 'GAIN', ...ISO],
  iso: ISO,
  offset: ['OFFSET', 'BLKLEVEL'],
  binning: ['XBINNING', 'BINX', 'BINNING'],
  temperature: [
    'CCD-TEMP',
    'CCD_TEMP',
    'CCDTEMP',
    'DET-TEMP',
    'CMOSTEMP',
    'TEMPERAT',
    'TEMP',
  ],
  device: ['CREATOR', 'TELESCOP', 'INSTRUME'],
  filter: ['FILTER', 'FILT-1'],
  pattern: ['BAYERPAT', 'COLORTYP', 'CFAIMAGE'],
} as const;

/** ASTAP's counts of the frames of each type that went into a file. */
export const ASTAP_COUNTS = {
  light: 'LIGH_CNT',
  flat: 'FLAT_CNT',
  dark: 'DARK_CNT',
  bias: 'BIAS_CNT',
} as const;

/** How a master flat that was built here says that it still holds its bias. */
export const NO_BIAS = {
  history: 'No bias was subtracted',
  levelKey: 'FLATLVL',
} as const;
