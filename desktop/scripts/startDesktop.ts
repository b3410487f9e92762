import { spawnSync } from 'node:child_process';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  DESKTOP_DIRECTORY,
  LINUX_HOST_PATH,
  buildLinuxApp,
  buildPopover,
} from './buildDesktop';

/** Fails unless gjs finds each library that the Linux host imports. */
const LIBRARY_CHECK_SCRIPT = `
  Object.assign(imports.gi.versions, { WebKit2: '4.1', Notify: '0.7', Keybinder: '3.0' });
  const { WebKit2, Notify, Keybinder } = imports.gi;
`;
const DEBIAN_PACKAGES =
  'gjs gir1.2-webkit2-4.1 gir1.2-notify-0.7 gir1.2-keybinder-3.0 librsvg2-common';

function isCommandAvailable(program: string, args: string[]): boolean {
  return spawnSync(program, args).status === 0;
}

function runCommand(program: string, args: string[], failureMessage: string) {
  if (spawnSync(program, args, { stdio: 'inherit' }).status !== 0) throw new Error(failureMessage);
}

async function startLinuxApp() {
  if (!isCommandAvailable('gjs', ['-c', LIBRARY_CHECK_SCRIPT])) {
    throw new Error(
      'The tray app needs gjs, WebKitGTK 4.1, libnotify and Keybinder.\n' +
        `On Debian and Ubuntu, their packages are: ${DEBIAN_PACKAGES}`,
    );
  }
  if (!process.env.DISPLAY && !process.env.WAYLAND_DISPLAY) {
    throw new Error('The tray app needs a graphical session: DISPLAY is not set.');
  }

  console.log('Building Jotbell…');
  await buildLinuxApp();
  console.log('Starting Jotbell. Click its tray icon or press Ctrl+Alt+J.');
  runCommand('gjs', ['--module', LINUX_HOST_PATH], 'The tray app exited with an error.');
}

async function startMacApp() {
  if (!isCommandAvailable('xcodebuild', ['-version'])) {
    throw new Error('The menu bar app needs Xcode. The Command Line Tools are not enough.');
  }

  console.log('Building Jotbell…');
  await buildPopover();
  const projectPath = path.join(DESKTOP_DIRECTORY, 'macos/Jotbell.xcodeproj');
  const derivedDataPath = path.join(BUILD_DIRECTORY, 'macos');
  runCommand(
    'xcodebuild',
    [
      ...['-project', projectPath, '-scheme', 'Jotbell', '-configuration', 'Release'],
      ...['-derivedDataPath', derivedDataPath, '-allowProvisioningUpdates', '-quiet', 'build'],
    ],
    `xcodebuild failed. iCloud needs a signed app: check that ${projectPath} has your team under Signing & Capabilities.`,
  );
  const appPath = path.join(derivedDataPath, 'Build/Products/Release/Jotbell.app');
  runCommand('open', [appPath], `Opening ${appPath} failed.`);
}

async function startDesktop() {
  if (process.platform === 'linux') await startLinuxApp();
  else if (process.platform === 'darwin') await startMacApp();
  else throw new Error(`The desktop app runs on macOS and Linux, not on ${process.platform}.`);
}

startDesktop().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
