import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  TABLET_VIEWPORT,
  addReminder,
  getButton,
  getCheckbox,
  importFile,
  openPreview,
} from './previewActions';

test('syncs a reminder between two tabs', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await openPreview(secondPage, 'scenario=empty&device=b');
  await openPreview(page, 'scenario=empty&device=a');

  await addReminder(page, 'Buy milk');

  await expect(getCheckbox(secondPage, 'Buy milk')).toBeVisible();
});

test('completes a reminder from its notification in the debug panel', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openPreview(page, 'debugPanel');
  const notification = page
    .getByRole('listitem')
    .filter({ hasText: '2027-01-08 10:30 Call the plumber' });

  await notification.getByRole('button', { name: 'Done' }).click();

  await expect(getCheckbox(page, 'Call the plumber')).toBeChecked();
});

test('imports a downloaded export on a fresh install', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'Settings').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Export').click();
  const contents = await readFile(await (await download).path(), 'utf8');
  await openPreview(page, 'scenario=empty');
  await getButton(page, 'Settings').click();

  await importFile(getButton(page, 'Import'), contents);

  await expect(page.getByText('12 added')).toBeVisible();
});

test('contacts no other host than its own', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openPreview(page);
  await addReminder(page, 'Read example.com tomorrow');

  expect([...origins]).toEqual([baseURL]);
});
