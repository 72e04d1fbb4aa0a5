import { readdirSync } from 'node:fs';

import { act, configure, fireEvent } from '@testing-library/react-native';
import { renderRouter, screen } from 'expo-router/testing-library';

import { flushRecords } from '@/stores/record-storage';

// Screens wait for real jobs, which a busy machine slows.
configure({ asyncUtilTimeout: 60000 });

export { freshInstall } from './fresh-install';

/** Launches the whole app, real routes included, on what is stored. */
export const renderApp = async (initialUrl = '/') => {
  await flushRecords();
  // With a cold cache a screen takes long to compile, which must not count against a wait for it.
  for (const file of readdirSync('src/templates'))
    if (file.endsWith('.tsx')) require(`../src/templates/${file}`);
  renderRouter('./app', { initialUrl });
  // The router's helper fakes the timers, which jobs need.
  jest.useRealTimers();
  // Jobs and lists update the screen in their own time, outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByRole('button');
};

/** Waits until the Viewer has read every pixel of its frame. */
export const seePicture = () =>
  screen.findByRole('img', { name: /^Picture of/, busy: false });

export const see = (words) => screen.findByText(words);

export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};
