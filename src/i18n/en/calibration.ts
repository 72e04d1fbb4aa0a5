export const calibration = {
  master: { bias: 'bias', dark: 'dark', flat: 'flat' },
  withFlat: {
    none: 'light / flat',
    bias: '(light − bias) / flat',
    dark: '(light − dark) / flat',
    both: '(light − bias − dark) / flat',
  },
  withoutFlat: {
    none: 'No calibration',
    bias: 'light − bias',
    dark: 'light − dark',
    both: 'light − bias − dark',
  },
  biasNotNeeded: '{{formula}} · the bias is not needed',
  sizeMismatch:
    'Calibration size mismatch: the {{master}} is {{masterSize}}, the frames are {{size}}',
  darkNeedsBias:
    'This dark has had its bias removed – choose a master bias as well',
  biasHoldsNoBias:
    'The dark chosen as the bias has had its own bias removed – choose a master bias instead',
  unlitFlat: 'The flat holds no light – choose another',
  turnedOver: 'The {{master}} is stored the other way up, so it is turned over',
  scaledUp:
    'The {{master}} runs from 0 to 1, so it is multiplied by {{factor}}',
  scaledDown:
    'The frames are on a smaller scale, so the {{master}} is divided by {{factor}}',
  eightBit:
    'The {{master}} is 8-bit and the frames are not – use one shot in the same mode',
  darkIsBiasFree: 'The dark has had its bias removed, so both are subtracted',
  darkLooksBiasFree:
    'The dark goes below zero, so its bias seems to have been removed – choose a master bias as well',
  biasTakenTwice:
    'These lights have already had a bias removed, and the dark would take it off again – set the dark to None',
  appliedBefore: 'These lights have been calibrated with a {{master}} before',
  darkStrength:
    'The dark does not fit these lights: its hot pixels show in them at {{percent}}% strength. Check its camera, exposure, gain and temperature',
  tooBright:
    'The {{master}} is brighter than these frames, so the sky comes out below zero. Check its type, offset and bit depth',
  otherType: 'The header of the {{master}} says it is a {{stated}}',
  flatAlone:
    'A flat with no dark or bias leaves the corners too bright – add one of them',
};
