import { expect, test } from '@playwright/test';
import { LANGUAGES, matchLanguage } from '../../src/domain/language';
import { getI18n } from '../../src/i18n/getI18n';
import { POPOVER_VIEWPORT } from '../previewActions';
import { SCREEN_STATES, openScreenState } from '../screenStates';
import { emulateLargeText } from './emulateLargeText';
import { findClippedText } from './findClippedText';

const NARROW_VIEWPORT = { width: 320, height: 693 };
const PHONE_INSETS = { top: 47, bottom: 34 };
const TABLET_INSETS = { top: 24, bottom: 20 };
const ALL_STATES = Object.keys(SCREEN_STATES);
const MAIN_STATES = ['list-full', 'editor-existing', 'settings-synced'];

const VARIANTS = [
  { name: 'light', stateNames: ALL_STATES, options: {} },
  { name: 'dark', stateNames: ALL_STATES, options: { colorScheme: 'dark' } },
  {
    name: 'large-text',
    stateNames: ALL_STATES.filter((name) => !name.startsWith('popover')),
    options: {},
  },
  ...LANGUAGES.map((language) => ({
    name: `320-${language}`,
    stateNames: ['en', 'de', 'ar'].includes(language) ? ALL_STATES : MAIN_STATES,
    options: { locale: language, viewport: NARROW_VIEWPORT },
  })),
];

async function emulateSafeArea(page, { viewport }) {
  if (viewport === POPOVER_VIEWPORT) return;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: viewport ? TABLET_INSETS : PHONE_INSETS,
  });
}

for (const variant of VARIANTS) {
  for (const stateName of variant.stateNames) {
    test.describe(variant.name, () => {
      const state = SCREEN_STATES[stateName];
      test.use({
        ...variant.options,
        deviceScaleFactor: 2,
        hasTouch: state.viewport !== POPOVER_VIEWPORT,
      });

      test(`${stateName} has no clipped text`, async ({ page, locale }) => {
        await emulateSafeArea(page, state);
        if (variant.name === 'large-text') await page.addInitScript(emulateLargeText, 2);
        await openScreenState(page, state, getI18n(matchLanguage([locale])).t);

        await page.screenshot({ path: `screenshots/${variant.name}/${stateName}.png` });

        expect(await page.evaluate(findClippedText)).toEqual([]);
      });
    });
  }
}
