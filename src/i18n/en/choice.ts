export const choice = {
  notTaken_one: 'The {{master}} {{names}} is not used. {{reason}}',
  notTaken_other: 'None of {{names}} is used as the {{master}}. {{reason}}',
  noneFor: 'No {{master}} suits these lights',
  untyped:
    '{{name}} is not used. Nothing says that it is a master bias, dark or flat',
  silent: 'The pixels cannot tell',
  lost: 'Its file is no longer accessible',
  calibrated: 'The lights are already calibrated',
  tooBright: 'It is brighter than the lights',
  dark: {
    agrees: 'The lights have the same hot pixels',
    strength: 'Its hot pixels show in the lights at {{percent}}% strength',
    foreign: 'Its hot pixels are not in the lights',
    needsBias: 'It has had its bias removed, and needs a master bias beside it',
    tooWeak: 'It is too short or too cold to be scaled up',
    tooStrong: 'It is too long or too warm to be taken off as it is',
  },
  flat: {
    agrees: 'It evens out the lights',
    otherDust: 'Some of its dust is not in the lights',
    lessEven: 'Another flat leaves the lights more even',
    harms: 'It makes the lights less even, as a flat from other optics does',
    needsBias: 'With no bias or dark, it makes the lights less even',
    losesBias: 'The master bias is taken off it',
    doubted: 'The flat {{name}} may leave rings. {{reason}}',
    keepsBias:
      'The flat {{name}} was built with no bias, which leaves the corners dark – build it again with one',
  },
};
