import { test as baseTest } from '@playwright/test';
import { AccessibilityTree } from './AccessibilityTree';
import { DesktopSession } from './DesktopSession';
import { NotificationServer } from './NotificationServer';
import { TrayApp } from './TrayApp';

interface Fixtures {
  hasTray: boolean;
  session: DesktopSession;
  controls: AccessibilityTree;
  notificationServer: NotificationServer;
  app: TrayApp;
}

/** Gives each test a desktop of its own, on which the app has not started yet. */
export const test = baseTest.extend<Fixtures>({
  hasTray: [true, { option: true }],
  async session({ hasTray }, use) {
    const session = new DesktopSession();
    try {
      await session.start();
      if (hasTray) await session.startTray();
      await use(session);
    } finally {
      await session.stop();
    }
  },
  controls: [
    async ({ session }, use) => {
      const controls = new AccessibilityTree(session);
      await controls.start();
      await use(controls);
    },
    { auto: true },
  ],
  notificationServer: [
    async ({ session }, use) => {
      const notificationServer = new NotificationServer(session);
      await notificationServer.start();
      await use(notificationServer);
    },
    { auto: true },
  ],
  async app({ session }, use, testInfo) {
    const app = new TrayApp(session);
    await use(app);
    await testInfo.attach('app output', { body: app.getOutput() });
  },
});
