import type { Reminder } from '../../../src/domain/reminder';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings';
import { ReminderRepository } from '../../../src/storage/ReminderRepository';
import { getColors } from '../../../src/theme/colors';
import { buildStorageEntries } from '../../../test/buildStorageEntries';
import { APPLICATION_NAME } from '../../linux/application';
import { POPOVER_WIDTH } from '../../linux/getPopoverPosition';
import type { Rectangle } from '../../linux/getPopoverPosition';
import { LINUX_HOST_PATH } from '../../scripts/buildDesktop';
import type { DesktopSession } from './DesktopSession';
import type { ProcessGroup } from './ProcessGroup';
import { waitUntil } from './waitUntil';

export const DATA_FILE_PATH = '.local/share/jotbell/data.json';
const MAX_ICON_WIDTH = 48;
const HEADER_COLOR = getColors(DEFAULT_SETTINGS.theme, DEFAULT_SETTINGS.accent).accentTint;
/** From the popover's corner to a pixel of the list's header that has no text. */
const HEADER_PIXEL_OFFSET = 6;

/** The built Linux app, driven with the pointer and the keyboard. */
export class TrayApp {
  readonly processes: ProcessGroup[] = [];

  constructor(private readonly session: DesktopSession) {}

  async startProcess(...args: string[]) {
    const process = await this.session.startProgram('gjs', ['--module', LINUX_HOST_PATH, ...args]);
    this.processes.push(process);
    return process;
  }

  /** Starts the app, which opens the popover once its page is ready. */
  async launch() {
    const process = await this.startProcess();
    await this.waitUntilOpen();
    return process;
  }

  async closePopover() {
    await this.session.pressKeys('Escape');
    await waitUntil('the popover is closed', async () => !(await this.isOpen()));
  }

  async isOpen() {
    return (await this.findPopover()) !== undefined;
  }

  /** Waits until the popover has the keyboard focus, and returns its bounds. */
  async waitUntilOpen() {
    const { id } = await waitUntil('the popover is open', () => this.findPopover());
    await waitUntil('the popover is focused', () => this.session.isWindowFocused(id));
    return this.session.getWindowBounds(id);
  }

  isListPainted({ x, y }: Rectangle) {
    const color = this.session.readPixel(x + HEADER_PIXEL_OFFSET, y + HEADER_PIXEL_OFFSET);
    return color === HEADER_COLOR;
  }

  async getIconBounds() {
    const { bounds } = await waitUntil('the icon is in the tray', async () =>
      (await this.listWindows()).find((window) => window.bounds.width <= MAX_ICON_WIDTH),
    );
    return bounds;
  }

  async getIconColors() {
    const { x, y, width, height } = await this.getIconBounds();
    return Array.from({ length: width * height }, (_, index) =>
      this.session.readPixel(x + (index % width), y + Math.floor(index / width)),
    );
  }

  async clickIcon(button?: 'left' | 'right') {
    await this.session.clickCenter(await this.getIconBounds(), button);
  }

  async waitForMenu() {
    await waitUntil('the menu is open', async () =>
      (await this.listWindows()).some(
        ({ bounds }) => bounds.width > MAX_ICON_WIDTH && bounds.width < POPOVER_WIDTH,
      ),
    );
  }

  async waitForFileDialog() {
    const { id } = await waitUntil('the file dialog is open', async () =>
      (await this.listWindows()).find(({ bounds }) => bounds.width > POPOVER_WIDTH),
    );
    await waitUntil('the file dialog is focused', () => this.session.isWindowFocused(id));
  }

  writeReminders(reminders: readonly Reminder[]) {
    const values = Object.fromEntries(buildStorageEntries(reminders));
    this.session.writeFile(DATA_FILE_PATH, JSON.stringify(values));
  }

  readRecords() {
    const values = JSON.parse(this.session.readFile(DATA_FILE_PATH) ?? '{}');
    const repository = new ReminderRepository();
    repository.load(new Map(Object.entries(values)));
    return [...repository.getReminders().values()];
  }

  readReminders() {
    return this.readRecords().map(({ reminder }) => reminder);
  }

  /** Returns what the host and the page have logged. */
  getOutput() {
    return this.processes.map(({ stdout, stderr }) => stdout + stderr).join('');
  }

  private async findPopover() {
    return (await this.listWindows()).find(({ bounds }) => bounds.width === POPOVER_WIDTH);
  }

  /** The icon, the menu, the popover and the dialogs share one title and differ in width. */
  private listWindows() {
    return this.session.listVisibleWindows(APPLICATION_NAME);
  }
}
