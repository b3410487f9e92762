import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { serializeExport } from '../src/services/importExport/serializeExport';
import { buildId, buildReminder } from '../test/buildReminder';
import {
  POPOVER_VIEWPORT,
  TABLET_VIEWPORT,
  getButton,
  getCheckbox,
  getField,
  importFile,
  loadPreview,
  openPreview,
  swipeRow,
} from './previewActions';

type Step = (page: Page, t: TFunction) => Promise<unknown>;

export interface ScreenState {
  query?: string;
  viewport?: { width: number; height: number };
  /** For a state that never shows the list. */
  readySelector?: string;
  steps?: Step[];
}

/** A browser shows no keyboard, so the window shrinks by its height instead. */
const KEYBOARD_HEIGHT = 290;
const LONG_TEXT = 'Ask about the warranty, the delivery date and the spare parts. '
  .repeat(16)
  .slice(0, 1000);
const LONG_URL = `https://example.org/${'library/catalogue/'.repeat(6)}renewals?item=20270108`;
const IMPORT_CONTENTS = serializeExport(
  [
    buildReminder({ id: buildId(101) }),
    buildReminder({ id: buildId(102) }),
    buildReminder({ dueDate: '2027-02-30' }),
  ],
  0,
);
const TODAY_TEXTS = [
  'Return the library books',
  'Call the plumber',
  'Pick up the parcel',
  'Renew the permit at example.org',
];

const pressButton =
  (key): Step =>
  (page, t) =>
    getButton(page, t(key)).click();
const pressRow =
  (key): Step =>
  (page, t) =>
    page.getByRole('button', { name: t(key) }).click();
const pressChip =
  (key): Step =>
  (page, t) =>
    page.getByRole('radio', { name: t(key) }).click();
const pressKey =
  (key): Step =>
  (page) =>
    page.keyboard.press(key);
const fillField =
  (key, text): Step =>
  (page, t) =>
    getField(page, t(key)).fill(text);
const waitForText =
  (key): Step =>
  (page, t) =>
    page.getByText(t(key)).waitFor();
const scrollToText =
  (key): Step =>
  (page, t) =>
    page
      .getByText(t(key), { exact: true })
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
const importContents =
  (contents): Step =>
  (page, t) =>
    importFile(getButton(page, t('transfer.import')), contents);
const swipePlumberRow =
  (distance): Step =>
  async (page) => {
    const isRtl = (await page.locator('html').getAttribute('dir')) === 'rtl';
    await swipeRow(page.getByText('Call the plumber'), isRtl ? -distance : distance);
  };
const openKeyboard: Step = (page) => {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
};
const breakRendering: Step = (page) =>
  page.evaluate(() => {
    String.prototype.toLocaleUpperCase = () => {
      throw new Error('An injected render error.');
    };
  });

const openSettings = pressButton('settings.title');
const openNewEditor = pressButton('quickAdd.add');
const openExistingEditor: Step = (page) => page.getByText('Call the plumber').click();
const turnOnDate: Step = (page, t) => page.getByRole('switch', { name: t('editor.date') }).click();
const startDraft = (text) => [openNewEditor, fillField('editor.textLabel', text)];
const saveDraft = pressButton('editor.save');
const openCompleted = [openSettings, pressRow('completed.title')];
const createStatusState = (query): ScreenState => ({
  query,
  steps: [openSettings, scrollToText('settings.snooze')],
});
const createPopoverState = (...steps): ScreenState => ({
  query: 'density=compact',
  viewport: POPOVER_VIEWPORT,
  steps,
});

/** Every state of every screen, for the screenshots and the accessibility check. */
export const SCREEN_STATES: Record<string, ScreenState> = {
  'launch-loading': { query: 'storage=readPending', readySelector: '[aria-busy]' },
  'launch-storage-error': { query: 'storage=readFailing', readySelector: '[role=button]' },
  'launch-render-error': { steps: [breakRendering, openSettings] },

  'list-full': {},
  'list-empty-device-only': { query: 'scenario=empty&cloud=signedOut' },
  'list-no-match': { steps: [fillField('filter.label', 'passport')] },
  'list-all-done': {
    steps: TODAY_TEXTS.map((text) => (page) => getCheckbox(page, text).dispatchEvent('click')),
  },
  'list-swiped-delete': { steps: [swipePlumberRow(-110)] },
  'list-swiped-tomorrow': { steps: [swipePlumberRow(110)] },
  'list-undo': { steps: [openExistingEditor, pressButton('editor.delete')] },
  'list-failed-write': { query: 'storage=writeFailing' },
  'list-long-text': {
    query: 'scenario=empty',
    steps: [...startDraft(LONG_URL), saveDraft, ...startDraft(LONG_TEXT), saveDraft],
  },
  'list-keyboard-open': {
    query: 'scenario=empty',
    steps: [fillField('quickAdd.label', 'Buy milk'), openKeyboard],
  },
  'list-landscape-keyboard-open': {
    viewport: { width: 844, height: 210 },
    steps: [fillField('quickAdd.label', 'Buy milk')],
  },
  'list-date-chip': {
    steps: [
      (page, t) =>
        fillField('quickAdd.label', `Yoga ${t('common.tomorrow').toLowerCase()} 15:00`)(page, t),
    ],
  },

  'editor-new': { steps: [openNewEditor] },
  'editor-existing': { steps: [openExistingEditor] },
  'editor-date': { steps: [...startDraft('Buy milk'), turnOnDate, pressChip('editor.nextWeek')] },
  'editor-date-picker': { steps: [openExistingEditor, pressChip('editor.pickDate')] },
  'editor-time-picker': { steps: [openExistingEditor, pressChip('editor.pickTime')] },
  'editor-repeat': {
    steps: [openExistingEditor, pressRow('editor.repeat'), pressChip('repeat.yearly')],
  },
  'editor-too-long': { steps: startDraft(`${LONG_TEXT}, then order.`) },
  'editor-notifications-off': {
    query: 'permission=denied',
    steps: [openExistingEditor, scrollToText('editor.alertsOff')],
  },
  'editor-alert-passed': {
    steps: [...startDraft('Buy milk'), turnOnDate, scrollToText('editor.alertPassed')],
  },
  'editor-keyboard-open': { steps: [...startDraft('Buy milk'), openKeyboard] },
  'editor-unsaved-changes': {
    viewport: TABLET_VIEWPORT,
    steps: [...startDraft('Buy milk'), openExistingEditor],
  },
  'editor-permission': {
    query: 'scenario=empty&permission=undetermined',
    steps: [...startDraft('Buy milk'), turnOnDate, saveDraft],
  },

  'settings-synced': { steps: [openSettings] },
  'settings-denied-signed-out': createStatusState('permission=denied&cloud=signedOut'),
  'settings-not-asked-waiting': createStatusState(
    'scenario=empty&permission=undetermined&cloud=unavailable',
  ),
  'settings-inexact-cloud-full': createStatusState('permission=inexact&cloud=quotaExceeded'),
  'settings-syncing': createStatusState('cloud=slow'),
  'settings-paused': createStatusState('cloud=zoneErased'),
  'settings-languages': { steps: [openSettings, pressRow('settings.language')] },
  'settings-import-running': {
    query: 'cloud=slow',
    steps: [openSettings, importContents(IMPORT_CONTENTS), waitForText('transfer.importing')],
  },
  'settings-import-summary': {
    steps: [openSettings, importContents(IMPORT_CONTENTS), waitForText('transfer.summaryTitle')],
  },
  'settings-import-rejected': {
    steps: [openSettings, importContents('{}'), waitForText('transfer.rejectedTitle')],
  },
  'settings-export-failed': {
    steps: [
      openSettings,
      (page) => page.evaluate(() => delete URL.createObjectURL),
      pressButton('transfer.export'),
    ],
  },

  'completed-empty': { query: 'scenario=empty', steps: openCompleted },
  'completed-full': { steps: openCompleted },
  'completed-no-match': { steps: [...openCompleted, fillField('filter.label', 'passport')] },

  'tablet-nothing-selected': { viewport: TABLET_VIEWPORT },
  'tablet-editing': { viewport: TABLET_VIEWPORT, steps: [openExistingEditor] },
  'tablet-portrait': { viewport: { width: 768, height: 1024 }, steps: [openExistingEditor] },
  'tablet-narrow-split-view': { viewport: { width: 375, height: 820 } },
  'tablet-settings': { viewport: TABLET_VIEWPORT, steps: [openSettings] },

  'popover-list': createPopoverState(),
  'popover-hover': createPopoverState((page) => page.getByText('Call the plumber').hover()),
  'popover-keyboard-selection': createPopoverState(pressKey('ArrowDown'), pressKey('ArrowDown')),
  'popover-editor': createPopoverState(openExistingEditor),
  'popover-calendar': createPopoverState(openExistingEditor, pressChip('editor.pickDate')),
  'popover-settings': createPopoverState(openSettings),
};

/** The longest entering animation. */
const ANIMATION_MS = 500;

export async function openScreenState(page: Page, state: ScreenState, t: TFunction) {
  if (state.viewport) await page.setViewportSize(state.viewport);
  if (state.readySelector) {
    await loadPreview(page, state.query);
    await page.locator(state.readySelector).waitFor({ timeout: 120_000 });
  } else {
    await openPreview(page, state.query);
  }
  for (const step of state.steps ?? []) await step(page, t);
  await page.waitForTimeout(ANIMATION_MS);
}
