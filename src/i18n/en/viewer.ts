export const viewer = {
  picture: 'Picture of {{name}}',
  forgotten:
    'This file is no longer in the app. Open it again from the Library.',
  constant: 'Constant frame: every pixel is {{value}}',
  noValues: 'Empty frame: no pixel has a value',
  info: {
    exposure: 'Exposure',
    gain: 'Gain',
    temperature: 'Temp.',
    filter: 'Filter',
  },
  header: {
    title: 'Header',
    cards_one: '{{count}} card',
    cards_other: '{{count}} cards',
  },
  pattern: {
    title: 'Colour pattern',
    note: 'By its header this frame is {{stated}}. If a colour camera’s frame looks grey and gridded, or red and blue are swapped, choose the camera’s pattern.',
  },
  controls: 'Image controls',
  fold: 'Hide controls',
  unfold: 'Show controls',
  zoom: 'Zoom {{percent}}%',
  auto: 'Auto stretch',
  reset: 'Reset',
  type: 'Type {{label}}',
  median: 'Median',
  medians: 'Median R/G/B',
  clipped: {
    low: 'Clipped low {{share}}',
    high: 'Clipped high {{share}}',
    counting: 'Counting clipped pixels…',
  },
  histogram: {
    label: 'Histogram',
    histLog: { label: 'Log histogram', on: 'Log', off: 'Linear' },
    histFull: {
      label: 'Histogram of the full range',
      on: 'Full',
      off: 'Window',
    },
  },
  stretch: {
    black: { name: 'Black point', tab: 'Black' },
    highlight: { name: 'Highlights', tab: 'Highlights' },
    gamma: { name: 'Gamma', tab: 'Gamma' },
    wbR: { name: 'Red gain', tab: 'Red' },
    wbG: { name: 'Green gain', tab: 'Green' },
    wbB: { name: 'Blue gain', tab: 'Blue' },
  },
};
