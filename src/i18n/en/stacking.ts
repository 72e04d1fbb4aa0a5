export const stacking = {
  mono: 'mono',
  verdict: {
    good: 'Good',
    soft: 'Soft',
    trailed: 'Trailed',
    cloud: 'Cloud',
    brightSky: 'Bright sky',
  },
  judged: '{{name}}: {{grounds}}',
  good: '{{stars}} stars of radius {{hfr}} px; the night’s is {{usual}}',
  soft: 'Radius {{hfr}} px, the night’s {{usual}}',
  softerThanBest: 'Radius {{hfr}} px, the best lights’ {{best}}',
  doubled: 'Stars doubled, {{pixels}} px apart',
  trailed: 'Elongation {{elongation}}, the night’s {{usual}}',
  brightSky: '{{times}} times the night’s noise',
  starsLost: '{{stars}} stars, the night’s {{usual}}',
  starsDimmed: 'A quarter of its stars fade to {{percent}}% or less',
  skipped: {
    size: 'Another size',
    colour: 'Another colour format',
    processed: 'Already processed',
    raw: 'Raw among processed lights',
    notALight: 'Not a light',
    blank: 'Blank',
    blocked: 'Partly blocked',
    copy: 'Copy of another light',
    turned: 'Turned: needs Rotation',
    unmatched: 'Could not be aligned',
  },
  needTwo: 'Include at least 2 lights',
  noTwoAlike: 'No 2 included lights match. {{reason}}',
  otherSize: 'Size mismatch: {{size}}, the reference is {{wanted}}',
  otherPattern: 'Colour mismatch: {{pattern}}, the reference is {{wanted}}',
  unstatedMosaic:
    'These lights seem to come from a colour camera, but state no Bayer pattern, so they stack as mono. Open the first light and set its pattern',
  xTrans:
    'X-Trans mosaics cannot be stacked here. Convert the lights to RGB first',
  aStack: 'It is a finished stack, among single lights',
  notAStack: 'It is a single light, among finished stacks',
  calibrated: 'It is already calibrated, and the other lights are raw',
  notCalibrated: 'It is raw, and the other lights are already calibrated',
  copy: 'It is a copy of {{name}}',
  turned:
    'Turned by {{degrees}}° or refocused, which moves its corners {{pixels}} px. Set alignment to Rotation',
  notALight: 'Its header says it is a {{type}}, not a light',
  blank: 'All of its pixels are missing',
  blocked:
    'About {{percent}}% of it is blocked, as by a roof, a tree or thick cloud',
  oneLeft: 'Fewer than 2 lights can be used. {{name}}: {{reason}}',
  fewStars:
    'Too few stars to align ({{found}} found, {{least}} needed): cloud, dew or trailed stars',
  sparseMatch:
    'Too few of its {{found}} stars match the reference: faint, mirrored or another target',
  noMatch: 'Its stars do not match the reference: mirrored or another target',
  poorFrame: 'Too few stars to align: it shows hardly any of the reference’s',
  poorReference:
    'The reference has too few stars: it shows hardly any of this one’s',
  starlessReference:
    'The reference, {{name}}, has too few stars to align on ({{found}} found, {{least}} needed). Untick it, or set alignment to none',
  noneAligned:
    'No other light could be aligned to {{reference}}. {{name}}: {{reason}}',
};
