import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import type { NotificationAction } from '../../src/platform/NotificationScheduler';
import type { RequestHandlers } from '../bridge/dispatchRequest';
import type { HostEvent } from '../bridge/protocol';
import { isAutostartEnabled, setAutostartEnabled } from './autostart';
import { bindGlobalShortcut } from './bindGlobalShortcut';
import { openNotificationSettings, openWebUrl } from './externalApps';
import { FileDialogs } from './FileDialogs';
import { NotificationCenter } from './NotificationCenter';
import { PopoverPage } from './PopoverPage';
import { PopoverWindow } from './PopoverWindow';
import { startTicks } from './startTicks';
import { readTextFile, replaceTextFile } from './textFiles';
import { TrayIcon } from './TrayIcon';

const DATA_FILE_PATH = `${GLib.get_user_data_dir()}/jotbell/data.json`;

/** Connects the page to the tray, the window and the desktop's services. */
export class LinuxHost {
  private readonly notifications = new NotificationCenter((action) =>
    this.handleNotificationAction(action),
  );
  private readonly page: PopoverPage;
  private readonly window: PopoverWindow;
  private readonly fileDialogs: FileDialogs;
  private readonly trayIcon: TrayIcon;

  /** `programFile` is the bundle of this host. The page's bundle is in a sibling directory. */
  constructor(
    application: Gtk.Application,
    private readonly programFile: Gio.File,
  ) {
    const pageDirectory = programFile.resolve_relative_path('../../popover');
    this.page = new PopoverPage(pageDirectory, this.createRequestHandlers());
    this.window = new PopoverWindow(application, this.page.webView);
    this.fileDialogs = new FileDialogs(this.window);
    this.trayIcon = new TrayIcon({
      onClick: () => this.togglePopover(),
      onOpen: () => this.openPopover({ type: 'opened' }),
      onQuit: () => application.quit(),
    });

    // Without a tray there is no menu, so Quit also has a key.
    const quitAction = new Gio.SimpleAction({ name: 'quit' });
    quitAction.connect('activate', () => application.quit());
    application.add_action(quitAction);
    application.set_accels_for_action('app.quit', ['<Control>q']);
    application.connect('shutdown', () => this.notifications.closeDelivered());

    bindGlobalShortcut(() => this.openPopover({ type: 'shortcutPressed' }));
    startTicks(() => {
      this.notifications.deliverDue();
      this.page.sendEvent({ type: 'tick' });
    });
  }

  /** Shows the popover once its page is ready, and sends `event` to the page. */
  openPopover(event: HostEvent) {
    this.page.runWhenReady(() => {
      this.page.sendEvent(event);
      this.window.show(this.trayIcon.getBounds());
    });
  }

  private togglePopover() {
    if (this.window.wasOpenBeforeClick()) this.window.hide();
    else this.openPopover({ type: 'opened' });
  }

  private handleNotificationAction(action: NotificationAction) {
    const event: HostEvent = { type: 'notificationAction', action };
    if (action.type === 'open') this.openPopover(event);
    else this.page.sendEvent(event);
  }

  private createRequestHandlers(): RequestHandlers {
    return {
      getCapabilities: () => ({ hasCloudKit: false }),
      reportPageReady: () => this.page.markReady(),
      logWarning: ({ message }) => console.warn('Page: %s', message),
      hidePopover: () => this.window.hide(),
      setStatusItem: (state) => this.trayIcon.setState(state),
      setColorScheme: ({ colorScheme }) => {
        Gtk.Settings.get_default().gtk_application_prefer_dark_theme = colorScheme === 'dark';
      },

      readDataFile: () => readTextFile(DATA_FILE_PATH),
      writeDataFile: ({ contents }) => replaceTextFile(DATA_FILE_PATH, contents),

      saveFile: ({ fileName, contents }) => this.fileDialogs.saveFile(fileName, contents),
      pickFile: () => this.fileDialogs.pickFile(),
      readPickedFile: () => this.fileDialogs.readPickedFile(),
      openUrl: ({ url }) => openWebUrl(url),

      isLoginItemEnabled: isAutostartEnabled,
      setLoginItemEnabled: ({ isEnabled }) =>
        setAutostartEnabled(isEnabled, this.programFile.get_path()),

      setNotificationLabels: (labels) => this.notifications.setLabels(labels),
      scheduleNotification: (notification) => this.notifications.schedule(notification),
      cancelNotifications: ({ ids }) => this.notifications.cancel(ids),
      getPendingNotifications: () => this.notifications.getPending(),
      getNotificationPermission: () => this.notifications.getPermission(),
      requestNotificationPermission: () => this.notifications.getPermission(),
      openNotificationSettings,

      performCloudKitOperation: ({ name }) => {
        throw new Error(`CloudKit operation "${name}" requires hasCloudKit.`);
      },
    };
  }
}
