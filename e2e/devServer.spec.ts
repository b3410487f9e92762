import { expect, test } from '@playwright/test';
import { addReminder, getButton, openPreview, swipeRow } from './previewActions';
import { DEV_SERVER_PORT } from './previewConfig';

test.use({ baseURL: `http://localhost:${DEV_SERVER_PORT}` });

test('`npm run dev` serves the app without a warning or an error', async ({ page }) => {
  const messages = [];
  page.on('pageerror', (error) => messages.push(error.message));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) messages.push(message.text());
  });

  await openPreview(page, 'scenario=empty');
  await addReminder(page, 'Buy milk and fresh bread');
  await swipeRow(page.getByText('Buy milk and fresh bread'), -120);
  await getButton(page, 'Delete').click();
  await getButton(page, 'Undo').click();

  expect(messages).toEqual([]);
});
