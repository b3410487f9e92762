import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../src/App';
import { createTestApp, restartTestApp } from './createTestApp';
import type { TestApp, TestAppOptions } from './createTestApp';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';

export const PHONE_WIDTH = 390;
export const TABLET_WIDTH = 1024;

/** Moves the fake clock forward and renders whatever that causes. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setWindowWidth(width: number) {
  await act(async () => Dimensions.set({ window: { width, height: 844, scale: 3, fontScale: 1 } }));
}

/** Mounts the real App on an app that is already running. */
export async function mountApp(
  app: TestApp,
  windowWidth = PHONE_WIDTH,
  DateTimePicker = FakeDateTimePicker,
) {
  await setWindowWidth(windowWidth);
  render(<App store={app.store} services={{ ...app.services, DateTimePicker }} />);
  await advanceTime(0);
  return app;
}

/** Launches and mounts the real App on fakes. */
export async function renderApp({
  windowWidth,
  ...options
}: TestAppOptions & { windowWidth?: number } = {}) {
  return mountApp(await createTestApp(options), windowWidth, options.DateTimePicker);
}

/** Kills the mounted `app`, then launches and mounts it again. */
export async function restartApp(app: TestApp, options: TestAppOptions = {}) {
  screen.unmount();
  return mountApp(await restartTestApp(app, options));
}
