import { expect, test } from '@playwright/test';
import { addReminder, getButton, getCheckbox, getField, openPreview } from './previewActions';

test('keeps a typed reminder after a reload', async ({ page }) => {
  await openPreview(page, 'scenario=empty&debugPanel');
  await addReminder(page, 'Dentist tomorrow 3pm');
  await page.getByText('2027-01-09 15:00 Dentist').waitFor();

  await openPreview(page, 'scenario=empty&cloud=signedOut');

  await expect(getCheckbox(page, 'Dentist')).toBeVisible();
});

test('groups a typed reminder under its day', async ({ page }) => {
  await openPreview(page, 'scenario=empty');

  await addReminder(page, 'Dentist tomorrow 3pm');

  await expect(page.getByRole('heading')).toHaveText(['Friday', 'Tomorrow']);
});

test('shows the first row without a slide from its estimated position', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  const animatedProperties = await page.evaluateHandle(() => {
    const properties = [];
    document.addEventListener('transitionrun', ({ propertyName }) => properties.push(propertyName));
    return properties;
  });

  await addReminder(page, 'Buy milk');
  await getCheckbox(page, 'Buy milk').hover();

  expect(await animatedProperties.jsonValue()).not.toContain('top');
});

test('continues typing at the end of the text in the Editor', async ({ page }) => {
  await openPreview(page, 'scenario=empty');
  await getField(page, 'New reminder').fill('Buy milk');
  await page.keyboard.press('Enter');
  await expect(getField(page, 'Reminder text')).toBeFocused();

  await page.keyboard.type(' and eggs');

  await expect(getField(page, 'Reminder text')).toHaveValue('Buy milk and eggs');
});

test('scrolls a saved row into view', async ({ page }) => {
  await openPreview(page);

  await addReminder(page, 'Sharpen the knives');

  await expect(getCheckbox(page, 'Sharpen the knives')).toBeInViewport({ ratio: 1 });
});

test('keeps the scroll position while the Editor is open', async ({ page }) => {
  await openPreview(page);
  await page.getByText('Call the plumber').hover();
  await page.mouse.wheel(0, 2000);
  await page.getByText('Buy batteries for the smoke alarm').click();

  await getButton(page, 'Cancel').click();

  await expect(getCheckbox(page, 'Buy batteries for the smoke alarm')).toBeInViewport();
});

test('completes a reminder without opening the Editor', async ({ page }) => {
  await openPreview(page);

  await getCheckbox(page, 'Pick up the parcel').click();

  await expect(getCheckbox(page, 'Pick up the parcel')).toBeChecked();
  await expect(getField(page, 'Reminder text')).toBeHidden();
});

test('opens a link without opening the Editor', async ({ page, context }) => {
  await context.route('https://example.org/', (route) => route.fulfill({ body: '' }));
  await openPreview(page);
  const newPage = context.waitForEvent('page');

  await page.getByRole('link', { name: 'example.org' }).click();

  await expect(await newPage).toHaveURL('https://example.org/');
  await expect(getField(page, 'Reminder text')).toBeHidden();
});

for (const fieldName of ['New reminder', 'Reminder text']) {
  test(`submits nothing for Return during IME composition in "${fieldName}"`, async ({ page }) => {
    await openPreview(page, 'scenario=empty');
    if (fieldName === 'Reminder text') await getButton(page, 'Add reminder').click();
    await getField(page, fieldName).focus();
    const session = await page.context().newCDPSession(page);
    await session.send('Input.imeSetComposition', {
      text: 'にほんご',
      selectionStart: 4,
      selectionEnd: 4,
    });

    await session.send('Input.dispatchKeyEvent', {
      type: 'keyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await session.send('Input.insertText', { text: '日本語' });

    await expect(getField(page, fieldName)).toHaveValue('日本語');
  });
}
