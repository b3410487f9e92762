import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Rectangle } from '../../linux/getPopoverPosition';
import { ProcessGroup } from './ProcessGroup';
import { waitUntil } from './waitUntil';

const SCREEN_WIDTH = 1280;
const SCREEN_HEIGHT = 800;
const BYTES_PER_PIXEL = 4;

/** A private X11 desktop: display, session bus, window manager and XDG directories. */
export class DesktopSession {
  readonly homeDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'jotbell-'));
  readonly env: NodeJS.ProcessEnv = {
    PATH: process.env.PATH,
    HOME: this.homeDirectory,
    XDG_RUNTIME_DIR: this.homeDirectory,
    LANG: 'C.UTF-8',
    TZ: 'UTC',
    GSETTINGS_BACKEND: 'memory',
  };
  private readonly processGroups: ProcessGroup[] = [];

  async start() {
    const screen = `${SCREEN_WIDTH}x${SCREEN_HEIGHT}x24`;
    const xServer = await this.startProgram('Xvfb', [
      ...['-displayfd', '1', '-nolisten', 'tcp', '-noreset', '-nocursor'],
      ...['-screen', '0', screen, '-fbdir', this.homeDirectory],
    ]);
    this.env.DISPLAY = `:${await waitUntil('Xvfb listens', () => xServer.stdout.trim())}`;

    const bus = await this.startProgram('dbus-daemon', [
      `--config-file=${path.join(__dirname, 'session-bus.conf')}`,
      '--print-address',
    ]);
    const busAddress = await waitUntil('the bus listens', () => bus.stdout.trim());
    this.env.DBUS_SESSION_BUS_ADDRESS = busAddress;
    this.env.DBUS_SYSTEM_BUS_ADDRESS = busAddress;
    this.env.AT_SPI_BUS_ADDRESS = busAddress;

    const windowManager = await this.startProgram('openbox', ['--startup', 'echo started']);
    await waitUntil('openbox has started', () => windowManager.stdout.includes('started'));
  }

  async startTray() {
    await this.startProgram('trayer', ['--edge', 'top']);
    await this.waitForWindow('panel');
  }

  async stop() {
    for (const processGroup of this.processGroups.reverse()) await processGroup.terminate();
    fs.rmSync(this.homeDirectory, { recursive: true, maxRetries: 5 });
  }

  /** Starts a program that runs until `stop`. */
  async startProgram(program: string, args: string[]) {
    const processGroup = await ProcessGroup.start(program, args, this.env);
    this.processGroups.push(processGroup);
    return processGroup;
  }

  /** Starts a program, and waits until it owns `busName`. */
  async startService(busName: string, program: string, args: string[] = []) {
    await this.startProgram(program, args);
    await this.runCommand('gdbus', 'wait', '--session', busName);
  }

  /** Runs a program to its end, and returns its standard output. */
  async runCommand(program: string, ...args: (string | number)[]) {
    const { stdout } = await promisify(execFile)(program, args.map(String), { env: this.env });
    return stdout.trim();
  }

  async listVisibleWindows(title: string) {
    const idLines = await this.runQuery(
      'xdotool',
      'search',
      '--onlyvisible',
      '--name',
      `^${title}$`,
    );
    const ids = idLines.split('\n').filter(Boolean);
    return Promise.all(ids.map(async (id) => ({ id, bounds: await this.getWindowBounds(id) })));
  }

  waitForWindow(title: string) {
    return waitUntil(
      `"${title}" is visible`,
      async () => (await this.listVisibleWindows(title))[0],
    );
  }

  async isWindowFocused(windowId: string) {
    return (await this.runQuery('xdotool', 'getwindowfocus')) === windowId;
  }

  async getWindowBounds(windowId: string) {
    const info = await this.runQuery('xwininfo', '-id', windowId);
    const readField = (name: string) => Number(new RegExp(`${name}: +(-?\\d+)`).exec(info)?.[1]);
    return {
      x: readField('Absolute upper-left X'),
      y: readField('Absolute upper-left Y'),
      width: readField('Width'),
      height: readField('Height'),
    };
  }

  async clickCenter({ x, y, width, height }: Rectangle, button: 'left' | 'right' = 'left') {
    const point = [Math.round(x + width / 2), Math.round(y + height / 2)];
    await this.runCommand('xdotool', 'mousemove', ...point, 'click', button === 'left' ? 1 : 3);
  }

  async pressKeys(...keys: string[]) {
    await this.runCommand('xdotool', 'key', ...keys);
  }

  async typeText(text: string) {
    await this.runCommand('xdotool', 'type', text);
  }

  async submitText(text: string) {
    await this.typeText(text);
    await this.pressKeys('Return');
  }

  /** Returns `#RRGGBB` from Xvfb's framebuffer file, which ends with the rows of BGRX pixels. */
  readPixel(x: number, y: number) {
    const descriptor = fs.openSync(this.resolvePath('Xvfb_screen0'), 'r');
    const bytesFromEnd = ((SCREEN_HEIGHT - y) * SCREEN_WIDTH - x) * BYTES_PER_PIXEL;
    const pixel = Buffer.alloc(3);
    fs.readSync(descriptor, pixel, { position: fs.fstatSync(descriptor).size - bytesFromEnd });
    fs.closeSync(descriptor);
    return `#${pixel.reverse().toString('hex').toUpperCase()}`;
  }

  resolvePath(relativePath: string) {
    return path.join(this.homeDirectory, relativePath);
  }

  /** Returns `null` when the file does not exist. */
  readFile(relativePath: string) {
    const filePath = this.resolvePath(relativePath);
    return fs.existsSync(filePath) ? fs.readFileSync(filePath, 'utf8') : null;
  }

  writeFile(relativePath: string, contents: string) {
    const filePath = this.resolvePath(relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }

  /** Returns an empty string for exit code 1, with which the X tools report an absent window. */
  private runQuery(program: string, ...args: string[]) {
    return this.runCommand(program, ...args).catch((error) => {
      if (error.code === 1) return '';
      throw error;
    });
  }
}
