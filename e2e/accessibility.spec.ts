import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { COLOR_SCHEMES } from '../src/domain/settings';
import { getI18n } from '../src/i18n/getI18n';
import { SCREEN_STATES, openScreenState } from './screenStates';

for (const colorScheme of COLOR_SCHEMES) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      test(`${name} has no serious or critical violation`, async ({ page }) => {
        await openScreenState(page, state, getI18n('en').t);

        const { violations } = await new AxeBuilder({ page }).analyze();

        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect(findings).toEqual([]);
      });
    }
  });
}
