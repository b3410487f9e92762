import { createTestApp, launchTestApp } from '../../../test/createTestApp';
import { MINUTE_MS } from '../../domain/calendar';

it('stops the clock in the background', async () => {
  const { store, lifecycle } = await createTestApp({ now: '2027-01-08T10:00' });
  lifecycle.setActive(false);

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(store.getState().system.clock.time).toBe('10:00');
});

it('follows a device clock that is set back', async () => {
  const { store, timeProvider } = await createTestApp({ now: '2027-01-08T10:00' });
  timeProvider.skewMs = -60 * MINUTE_MS;

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState().system.clock.time).toBe('09:01');
});

it('leaves the system appearance alone until the stored settings are loaded', () => {
  const { systemAppearance } = launchTestApp({ settings: { theme: 'dark', language: 'ar' } });

  expect(systemAppearance).toMatchObject({ colorScheme: null, language: null });
});

it('applies the color scheme again when the app enters the foreground', async () => {
  const { systemAppearance, lifecycle } = await createTestApp({ settings: { theme: 'dark' } });
  systemAppearance.colorScheme = null;

  lifecycle.setActive(true);

  expect(systemAppearance.colorScheme).toBe('dark');
});
