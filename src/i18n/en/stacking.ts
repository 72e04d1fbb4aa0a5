export const stacking = {
  mono: 'mono',
  needTwo: 'Include at least 2 lights',
  noTwoAlike: 'No 2 included lights match. {{reason}}',
  otherSize: 'Size mismatch: {{size}}, the reference is {{wanted}}',
  otherPattern: 'Colour mismatch: {{pattern}}, the reference is {{wanted}}',
};
