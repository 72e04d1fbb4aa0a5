import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/i18n';

import { NumberStepper } from '../NumberStepper';

const showKappa = () => {
  const state = { stored: 2.5, isRefused: false };
  const onRefused = (isRefused) => (state.isRefused = isRefused);
  const Kappa = () => {
    const [value, setValue] = useState(state.stored);
    state.stored = value;
    return (
      <NumberStepper
        label="κ"
        {...{ value, min: 1.5, max: 5, step: 0.1, onRefused }}
        onChange={setValue}
      />
    );
  };
  render(
    <I18nextProvider i18n={i18n}>
      <Kappa />
    </I18nextProvider>,
  );
  return state;
};
const type = (...texts) =>
  texts.forEach((text) =>
    fireEvent.changeText(screen.getByLabelText('κ'), text),
  );
const leave = () => fireEvent(screen.getByLabelText('κ'), 'blur');

test.each([[['2', '25']], [['2.', '2', '']], [['4', '4.5', '4.5x']]])(
  'typing %j is refused and leaves the earlier value',
  (keys) => {
    const state = showKappa();
    type(...keys);
    leave();
    expect(state).toEqual({ stored: 2.5, isRefused: true });
    expect(screen.getByRole('alert')).toHaveTextContent(/1\.5.*5/);
  },
);

test('a valid number counts at once, and is the one to go back to next time', () => {
  const state = showKappa();
  type('35', '3');
  expect(state).toEqual({ stored: 3, isRefused: false });
  leave();
  type('4', '40');
  expect(state.stored).toBe(3);
  screen.unmount();
  expect(state.isRefused).toBe(false);
});
