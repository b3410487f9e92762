import { expect, test } from '@playwright/test';
import { openPreview } from './previewActions';

async function openPicker(page, index) {
  await openPreview(page);
  await page.getByText('Pick up the parcel').click();
  await page.getByRole('radiogroup').nth(index).getByRole('radio').last().click();
}
const openCalendar = (page) => openPicker(page, 0);
const openTimeInput = (page) => openPicker(page, 1);

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('sets the day that is clicked in the calendar', async ({ page }) => {
      await openCalendar(page);

      await page.getByRole('grid').getByText('20', { exact: true }).click();

      await expect(page.getByText('Wednesday, 20 January')).toBeVisible();
    });
  });
}

test('sets a typed 24-hour time', async ({ page }) => {
  await openTimeInput(page);

  await page.getByRole('spinbutton', { name: 'Hour' }).pressSequentially('21');
  await page.getByRole('spinbutton', { name: 'Minute' }).pressSequentially('07');

  await expect(page.getByText('At 21:07')).toBeVisible();
});

test('steps the minute by five with an arrow key', async ({ page }) => {
  await openTimeInput(page);

  await page.getByRole('spinbutton', { name: 'Minute' }).press('ArrowDown');

  await expect(page.getByText('At 18:25')).toBeVisible();
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('reads hour 12 in the afternoon as noon', async ({ page }) => {
    await openTimeInput(page);

    await page.getByRole('spinbutton', { name: 'Hour' }).fill('12');

    await expect(page.getByText('At 12:30 PM')).toBeVisible();
  });
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('names the month in German', async ({ page }) => {
    await openCalendar(page);

    await expect(page.getByRole('grid')).toHaveAccessibleName('Januar 2027');
  });
});
