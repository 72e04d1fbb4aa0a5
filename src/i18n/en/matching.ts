export const matching = {
  matches: 'Matches',
  otherSize: 'Different size',
  all: { lights: 'lights are', flats: 'flats are' },
  some: {
    lights_one: '{{count}} light is',
    lights_other: '{{count}} lights are',
    flats_one: '{{count}} flat is',
    flats_other: '{{count}} flats are',
  },
  differs: {
    camera: 'Camera {{own}}, {{frames}} {{wanted}}',
    binning: 'Binning {{own}}, {{frames}} {{wanted}}',
    filter: 'Filter {{own}}, {{frames}} {{wanted}}',
    exposure: 'Exposure {{own}}, {{frames}} {{wanted}}',
    gain: 'Gain {{own}}, {{frames}} {{wanted}}',
    offset: 'Offset {{own}}, {{frames}} {{wanted}}',
  },
  warmer: '{{degrees}} °C warmer',
  cooler: '{{degrees}} °C cooler',
  earlier_one: 'Shot over a day earlier',
  earlier_other: 'Shot {{count}} days earlier',
  later_one: 'Shot over a day later',
  later_other: 'Shot {{count}} days later',
  unknown: {
    camera: 'Camera unknown',
    binning: 'Binning unknown',
    filter: 'Filter unknown',
    exposure: 'Exposure unknown',
    gain: 'Gain unknown',
    offset: 'Offset unknown',
    temperature: 'Temperature unknown',
    date: 'Date unknown',
  },
  mixed: {
    filters:
      'The lights have different filters ({{values}}), which will be blended into one image',
    exposures:
      'The lights have different exposures ({{values}}), which are combined as if equal',
  },
  warning: 'The {{master}} differs from the lights: {{reason}}',
};
