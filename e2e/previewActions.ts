import type { Locator, Page } from '@playwright/test';

export const POPOVER_VIEWPORT = { width: 360, height: 560 };
export const TABLET_VIEWPORT = { width: 1180, height: 820 };

/** Opens the preview at 10:00 on Friday 8 January 2027, without waiting for the list. */
export async function loadPreview(page: Page, query = '') {
  await page.clock.setSystemTime(new Date('2027-01-08T10:00:00Z'));
  await page.goto(`/?${query}`);
}

export async function openPreview(page: Page, query = '') {
  await loadPreview(page, query);
  await page.getByRole('textbox').first().waitFor({ timeout: 120_000 });
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getCheckbox(page: Page, name: string): Locator {
  return page.getByRole('checkbox', { name, exact: true });
}

export async function addReminder(page: Page, text: string) {
  await getField(page, 'New reminder').fill(text);
  await page.keyboard.press('Enter');
  // A submitted field blurs itself in a zero-delay timer, which a scripted key press can precede.
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await getField(page, 'Reminder text').press('Enter');
  await getField(page, 'New reminder').waitFor();
}

/** Drags from the center of `target`; a negative `distance` is to the left. */
export async function swipeRow(target: Locator, distance: number) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await target.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

/** Presses `importButton` and picks a file with `contents`. */
export async function importFile(importButton: Locator, contents: string) {
  const fileChooser = importButton.page().waitForEvent('filechooser');
  await importButton.click();
  const file = { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(contents) };
  await (await fileChooser).setFiles(file);
}
