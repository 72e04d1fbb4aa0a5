export const stacking = {
  mono: 'mono',
  verdict: {
    good: 'Good',
    soft: 'Soft',
    trailed: 'Trailed',
    cloud: 'Cloud',
    brightSky: 'Bright sky',
  },
  good: '{{stars}} stars of radius {{hfr}} px; the night’s is {{usual}}',
  soft: 'Soft: its stars’ radius is {{hfr}} px, the night’s {{usual}}',
  trailed:
    'Trailed: its stars are {{elongation}} times as long as wide, the night’s {{usual}}',
  brightSky: 'Bright sky: {{times}} times the night’s noise',
  starsLost: 'Cloud: {{stars}} stars, where the night has {{usual}}',
  starsDimmed:
    'Cloud: a quarter of its stars show {{percent}}% of their usual light, or less',
  needTwo: 'Include at least 2 lights',
  noTwoAlike: 'No 2 included lights match. {{reason}}',
  otherSize: 'Size mismatch: {{size}}, the reference is {{wanted}}',
  otherPattern: 'Colour mismatch: {{pattern}}, the reference is {{wanted}}',
  unstatedMosaic:
    'These lights seem to come from a colour camera, but state no Bayer pattern, so they stack as mono. Open the first light and set its pattern',
  notALight: 'Its header says it is a {{type}}, not a light',
  blank: 'All of its pixels are missing',
  oneLeft: 'Fewer than 2 lights can be used. {{name}}: {{reason}}',
  fewStars:
    'Too few stars to align ({{found}} found, {{least}} needed): cloud, dew or trailed stars',
  sparseMatch:
    'Too few of its {{found}} stars match the reference: faint, rotated, flipped or another target',
  noMatch:
    'Its stars do not match the reference: rotated, flipped or another target',
  poorFrame: 'Too few stars to align: it shows hardly any of the reference’s',
  poorReference:
    'The first light has too few stars: it shows hardly any of this one’s',
  starlessReference:
    'The first light, {{name}}, has too few stars to align on ({{found}} found, {{least}} needed; trailed ones do not count). Untick it, or set alignment to none',
  noneAligned:
    'No other light could be aligned to the first, {{reference}}; untick it if it is the odd one out. {{name}}: {{reason}}',
};
