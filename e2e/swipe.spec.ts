import { expect, test } from '@playwright/test';
import { getButton, getCheckbox, getField, openPreview, swipeRow } from './previewActions';

const TEXT = 'Pick up the parcel';

test('deletes a row that is swiped left', async ({ page }) => {
  await openPreview(page);

  await swipeRow(page.getByText(TEXT), -120);
  await getButton(page, 'Delete').click();

  await expect(getCheckbox(page, TEXT)).toBeHidden();
});

test('brings a deleted row back closed on Undo', async ({ page }) => {
  await openPreview(page);
  await swipeRow(page.getByText(TEXT), -120);
  await getButton(page, 'Delete').click();

  await getButton(page, 'Undo').click();

  await expect(getCheckbox(page, TEXT)).toBeInViewport({ ratio: 1 });
});

test('moves a row that is swiped right to tomorrow', async ({ page }) => {
  await openPreview(page);

  await swipeRow(page.getByText(TEXT), 120);
  await getButton(page, 'Move to tomorrow').click();

  await expect(page.getByText('8 January · 3 to do')).toBeVisible();
});

test('does not open the Editor at the end of a swipe', async ({ page }) => {
  await openPreview(page);

  await swipeRow(page.getByText(TEXT), -120);

  await expect(getButton(page, 'Delete')).toBeVisible();
  await expect(getField(page, 'Reminder text')).toBeHidden();
});

test('closes a swiped row when another is swiped', async ({ page }) => {
  await openPreview(page);
  await swipeRow(page.getByText(TEXT), -120);

  await swipeRow(page.getByText('Call the plumber'), -120);

  await expect(getCheckbox(page, TEXT)).toBeInViewport({ ratio: 1 });
});

test('closes a swiped row when the list scrolls', async ({ page }) => {
  await openPreview(page);
  await swipeRow(page.getByText(TEXT), -120);

  await page.getByRole('heading', { name: 'Today' }).hover();
  await page.mouse.wheel(0, 60);

  await expect(getCheckbox(page, TEXT)).toBeInViewport({ ratio: 1 });
});

test('closes a swiped row when the Editor opens', async ({ page }) => {
  await openPreview(page);
  await swipeRow(page.getByText(TEXT), -120);

  await page.getByText('Call the plumber').click();
  await getButton(page, 'Cancel').click();

  await expect(getCheckbox(page, TEXT)).toBeInViewport({ ratio: 1 });
});

test('fades a deleted row out', async ({ page }) => {
  await openPreview(page);
  await swipeRow(page.getByText(TEXT), -120);
  const animatedTexts = await page.evaluateHandle(() => {
    const texts = [];
    document.addEventListener('animationstart', ({ target }) => texts.push(target.textContent));
    return texts;
  });

  await getButton(page, 'Delete').click();

  await expect.poll(() => animatedTexts.jsonValue()).toContainEqual(expect.stringContaining(TEXT));
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar' });

  test('deletes a row that is swiped right', async ({ page }) => {
    await openPreview(page);

    await swipeRow(page.getByText(TEXT), 120);
    await getButton(page, 'حذف').click();

    await expect(getCheckbox(page, TEXT)).toBeHidden();
  });
});
