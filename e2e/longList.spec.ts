import { expect, test } from '@playwright/test';
import { addReminder, getCheckbox, getField, openPreview } from './previewActions';

function countRowsInViewport(page) {
  return page
    .getByRole('checkbox')
    .evaluateAll(
      (checkboxes) =>
        checkboxes
          .map((checkbox) => checkbox.getBoundingClientRect())
          .filter(({ top }) => top > 0 && top < window.innerHeight).length,
    );
}

test.beforeEach(({ page }) => openPreview(page, 'scenario=large&cloud=signedOut'));

test('shows a row that is saved thousands of rows below', async ({ page }) => {
  await addReminder(page, 'Sharpen the knives');

  await expect(getCheckbox(page, 'Sharpen the knives')).toBeInViewport({ ratio: 1 });
});

test('shows a row that is saved thousands of rows above', async ({ page }) => {
  await addReminder(page, 'Sharpen the knives');
  await getCheckbox(page, 'Sharpen the knives').waitFor();

  await addReminder(page, 'Optician tomorrow 3pm');

  await expect(getCheckbox(page, 'Optician')).toBeInViewport({ ratio: 1 });
});

test('shows a saved row that the filter would hide', async ({ page }) => {
  await getField(page, 'Filter').fill('plumber');

  await addReminder(page, 'Sharpen the knives');

  await expect(getCheckbox(page, 'Sharpen the knives')).toBeInViewport({ ratio: 1 });
});

test('shows rows after a jump past the items with corrected offsets', async ({ page }) => {
  await addReminder(page, 'Optician 20 March 3pm');
  await getCheckbox(page, 'Optician').hover();
  await page.clock.runFor(1000);

  await page.mouse.wheel(0, 200_000);

  await expect(getCheckbox(page, 'Optician')).not.toBeInViewport();
  await expect.poll(() => countRowsInViewport(page)).toBeGreaterThan(0);
});
