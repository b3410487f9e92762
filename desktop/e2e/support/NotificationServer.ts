import type { DesktopSession } from './DesktopSession';

const BUTTON_LABEL_PATH = 'button-label';

/** dunst, driven through dunstctl. */
export class NotificationServer {
  constructor(private readonly session: DesktopSession) {}

  async start() {
    // dunst lists the buttons to a menu program, and invokes the one on the line that it prints.
    const menuCommand = `grep --fixed-strings --file ${this.session.resolvePath(BUTTON_LABEL_PATH)}`;
    this.session.writeFile('.config/dunst/dunstrc', `[global]\ndmenu = ${menuCommand}\n`);
    await this.session.startService('org.freedesktop.Notifications', 'dunst');
  }

  async getDisplayedCount() {
    return Number(await this.session.runCommand('dunstctl', 'count', 'displayed'));
  }

  async pressButton(label: string) {
    this.session.writeFile(BUTTON_LABEL_PATH, `#${label}`);
    await this.session.runCommand('dunstctl', 'context');
  }

  async clickBody() {
    await this.session.runCommand('dunstctl', 'action');
  }

  /** Closes the displayed notification, and returns its summary. */
  async closeNotification(): Promise<string> {
    await this.session.runCommand('dunstctl', 'close');
    const history = JSON.parse(await this.session.runCommand('dunstctl', 'history'));
    return history.data[0][0].summary.data;
  }
}
