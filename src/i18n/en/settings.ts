export const settings = {
  language: 'Language',
  languageNote: 'Every label changes at once.',
  languages: { en: 'English', zh: '中文' },
  defaultGamma: 'Default gamma',
  defaultGammaNote: 'What Reset gives in the Viewer.',
  autoTarget: 'Auto-stretch target background',
  autoTargetNote: 'How bright Auto stretch makes the sky.',
  defaultKappa: 'Default sigma κ',
  defaultKappaNote: 'For new jobs. Lower rejects more.',
  guard: 'Memory guard',
  guardNote: 'Warns before a stack that needs over 40% of free memory.',
  on: 'On',
  off: 'Off',
  oneThread:
    'Only one processor core could be used: slower, but the same result. The next job tries them all again. Cause: {{cause}}',
  privacy:
    'FieldStack uses no network and collects no data. Your files stay where they are.',
};
