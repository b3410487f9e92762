import { expect, test } from '@playwright/test';
import {
  POPOVER_VIEWPORT,
  addReminder,
  getButton,
  getCheckbox,
  getField,
  importFile,
  openPreview,
} from './previewActions';

const FIRST_ROW_TEXT = 'Return the library books';

test.use({ viewport: POPOVER_VIEWPORT });
test.beforeEach(({ page }) => openPreview(page, 'density=compact'));

test('completes the selected row with Space', async ({ page }) => {
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('ArrowDown');

  await page.keyboard.press('Space');

  await expect(getCheckbox(page, 'Call the plumber')).toBeChecked();
});

test('edits the selected row with Return', async ({ page }) => {
  await getField(page, 'New reminder').focus();
  await page.keyboard.press('ArrowDown');

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Reminder text')).toHaveValue(FIRST_ROW_TEXT);
});

test('deletes the selected row with Delete', async ({ page }) => {
  await page.keyboard.press('ArrowDown');

  await page.keyboard.press('Delete');

  await expect(getCheckbox(page, FIRST_ROW_TEXT)).toBeHidden();
});

test('leaves Backspace to a focused field', async ({ page }) => {
  await page.keyboard.press('ArrowDown');
  await getField(page, 'New reminder').fill('Milks');

  await page.keyboard.press('Backspace');

  await expect(getField(page, 'New reminder')).toHaveValue('Milk');
});

test('undoes a deletion with Ctrl+Z', async ({ page }) => {
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Delete');
  await getCheckbox(page, FIRST_ROW_TEXT).waitFor({ state: 'hidden' });

  await page.keyboard.press('Control+z');

  await expect(getCheckbox(page, FIRST_ROW_TEXT)).toBeVisible();
});

test('focuses the filter with Ctrl+F', async ({ page }) => {
  await page.keyboard.press('Control+f');

  await expect(getField(page, 'Filter')).toBeFocused();
});

test('opens Settings with Ctrl+Comma', async ({ page }) => {
  await page.keyboard.press('Control+,');

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('returns from Settings to the quick-add field with Ctrl+N', async ({ page }) => {
  await getButton(page, 'Settings').click();

  await page.keyboard.press('Control+n');

  await expect(getField(page, 'New reminder')).toBeFocused();
});

test('focuses the quick-add field again after Save', async ({ page }) => {
  await addReminder(page, 'Buy milk');

  await expect(getField(page, 'New reminder')).toBeFocused();
});

test('toggles a focused switch with Space', async ({ page }) => {
  await getButton(page, 'Add reminder').click();

  await page.getByRole('switch', { name: 'Date' }).press('Space');

  await expect(page.getByRole('switch', { name: 'Date' })).toBeChecked();
});

test('deletes a row with the button that appears on hover', async ({ page }) => {
  await page.getByText(FIRST_ROW_TEXT).hover();

  await getButton(page, 'Delete').click();

  await expect(getCheckbox(page, FIRST_ROW_TEXT)).toBeHidden();
});

test('focuses the first button of a dialog', async ({ page }) => {
  await getButton(page, 'Settings').click();

  await importFile(
    getButton(page, 'Import'),
    '{"format":"reminders-export","version":1,"reminders":[]}',
  );

  await expect(getButton(page, 'OK')).toBeFocused();
});
