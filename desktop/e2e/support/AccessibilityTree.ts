import path from 'node:path';
import type { Rectangle } from '../../linux/getPopoverPosition';
import type { DesktopSession } from './DesktopSession';
import { waitUntil } from './waitUntil';

const SCRIPT_PATH = path.join(__dirname, 'printAccessibilityTree.js');

interface Control {
  /** AT-SPI's name of the role, such as `entry` or `check box`. */
  role: string;
  name: string;
  isFocused: boolean;
  bounds: Rectangle;
}

/** Finds controls by role and label through AT-SPI, so that the app needs no test hook. */
export class AccessibilityTree {
  constructor(private readonly session: DesktopSession) {}

  start() {
    return this.session.startService('org.a11y.atspi.Registry', '/usr/libexec/at-spi2-registryd');
  }

  async getLabels(role: string) {
    const controls = await this.listControls();
    return controls.filter((control) => control.role === role).map(({ name }) => name);
  }

  /** Returns the label of the innermost focused control. */
  async getFocusedLabel() {
    return (await this.listControls()).findLast(({ isFocused }) => isFocused)?.name;
  }

  waitForControl(role: string, label: string) {
    return waitUntil(`${role} "${label}" exists`, async () =>
      (await this.listControls()).find(
        (control) => control.role === role && control.name === label,
      ),
    );
  }

  async waitForFocus(label: string) {
    await waitUntil(`"${label}" is focused`, async () => (await this.getFocusedLabel()) === label);
  }

  async clickControl(role: string, label: string) {
    await this.waitForControl(role, label);
    await this.listControls({ scrollToLabel: label });
    const { bounds } = await this.waitForControl(role, label);
    await this.session.clickCenter(bounds);
  }

  private listControls({ scrollToLabel = '' } = {}): Promise<Control[]> {
    // The script fails when a control disappears while it walks the tree.
    return waitUntil('the accessibility tree is stable', () =>
      this.session
        .runCommand('gjs', '--module', SCRIPT_PATH, scrollToLabel)
        .then(JSON.parse, () => null),
    );
  }
}
