export const calibration = {
  master: { bias: 'bias', dark: 'dark', flat: 'flat' },
  none: 'No calibration',
  less: {
    bias: 'light − bias',
    dark: 'light − dark',
    both: 'light − bias − dark',
    scaled: 'light − bias − {{k}} × (dark − bias)',
    scaledBoth: 'light − bias − {{k}} × dark',
    scaledDark: 'light − {{k}} × dark',
  },
  inSomeLights: 'In {{some}} of {{all}} lights, such as {{name}}: {{remark}}',
  onNight: '{{night}}: {{remark}}',
  lightOver: 'light / {{divisor}}',
  differenceOver: '({{difference}}) / {{divisor}}',
  flatLessBias: '(flat − bias)',
  withRange: '{{formula}} · k = {{range}}',
  withHotPixels: '{{formula}} · hot pixels × {{range}}',
  withGlow: '{{formula}} · glow × {{range}}',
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
  darkStrengthInSome:
    'The dark does not fit {{some}} of {{all}} lights: its hot pixels show in them at {{percent}}% strength. Check their exposure, gain and temperature',
  darkScaled: 'The dark is scaled to each light that it does not fit',
  flatNeedsBias:
    'This flat still holds its bias – choose a master bias as well',
  flatLevelLost:
    'This flat has been divided by its mean, so its bias can no longer be taken off – build it again with a master bias',
  corners: {
    bright: 'Calibrated corners are {{percent}}% too bright. {{cause}}',
    dark: 'Calibrated corners are {{percent}}% too dark. {{cause}}',
  },
  cause: {
    darkBiasFree:
      'The dark has probably had its bias removed – choose a master bias as well, or check its offset',
    darkMisfit: 'The likely cause is the dark, which does not fit',
    darkLevel:
      'The dark does not fit, and its level can be scaled only with a bias – choose a master bias of the same settings',
    tooLittle:
      'The {{master}} probably takes off too little – check its offset and readout mode',
    tooMuch:
      'The {{master}} probably takes off too much – check its offset and readout mode',
    flatHoldsBias:
      'The flat may still hold its bias – say so in its slot. If not, check the offset of the {{master}}',
    otherFlat: 'The flat was probably shot through other optics',
  },
  tooBright:
    'The {{master}} is brighter than these frames, so the sky comes out below zero. Check its type, offset and bit depth',
  otherType: 'The header of the {{master}} says it is a {{stated}}',
  flatAlone:
    'A flat with no dark or bias leaves the corners too bright – add one of them',
};
