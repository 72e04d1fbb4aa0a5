export const library = {
  empty: 'No files yet. Open a FITS file to start.',
  open: 'Open FITS',
  samples: 'Sample frames',
  samplesNote:
    'No frames at hand? “Sample frames” simulates a night on this device: lights, bias, darks and flats.',
  column: {
    name: 'Name',
    size: 'Dimensions',
    exposure: 'Exposure',
    colour: 'Colour',
    opened: 'Last opened',
    access: 'Access',
  },
  added_one: '{{count}} file added',
  added_other: '{{count}} files added',
  remove: 'Remove {{name}} from the Library',
  removed: '{{name}} removed from the list. The file stays.',
};
