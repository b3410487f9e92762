import Gdk from 'gi://Gdk?version=3.0';
import GdkX11 from 'gi://GdkX11?version=3.0';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import type WebKit from 'gi://WebKit2?version=4.1';
import { addWindowBorder } from './addWindowBorder';
import { APPLICATION_NAME } from './application';
import { POPOVER_HEIGHT, POPOVER_WIDTH, getPopoverPosition } from './getPopoverPosition';
import type { Rectangle } from './getPopoverPosition';

const FOCUS_POLL_INTERVAL_MS = 50;
/** The longest time between a panel taking the focus and the tray icon receiving that click. */
const TRAY_CLICK_DELAY_MS = 200;

function getMonotonicTimeMs(): number {
  return GLib.get_monotonic_time() / 1000;
}

/** An undecorated window that closes when another window becomes active. */
export class PopoverWindow {
  private readonly window: Gtk.Window;
  /** GTK keeps no reference to it, so without this one a garbage collection would close it. */
  private openDialog: Gtk.FileChooserNative | null = null;
  private focusLossTimeMs = -Infinity;
  private focusPollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(application: Gtk.Application, webView: WebKit.WebView) {
    this.window = new Gtk.Window({
      application,
      title: APPLICATION_NAME,
      type_hint: Gdk.WindowTypeHint.DIALOG,
      decorated: false,
      resizable: false,
      skip_pager_hint: true,
      skip_taskbar_hint: true,
      width_request: POPOVER_WIDTH,
      height_request: POPOVER_HEIGHT,
      child: webView,
    });
    addWindowBorder(this.window, webView);
    this.window.set_keep_above(true);
    this.window.set_focus(webView);
    this.window.connect('delete-event', () => this.window.hide_on_delete());
    this.window.connect('notify::is-active', () => {
      clearTimeout(this.focusPollTimer);
      if (!this.window.is_active) this.hideWhenInactive();
    });
    this.window.realize();
  }

  /** Shows the window beside `iconBounds`, or on the pointer's monitor when there is no tray. */
  show(iconBounds: Rectangle | null) {
    if (this.openDialog) return;
    const display = this.window.get_display();
    const [, pointerX, pointerY] = display.get_default_seat().get_pointer().get_position();
    const point = iconBounds ?? { x: pointerX, y: pointerY };
    const workArea = display.get_monitor_at_point(point.x, point.y).get_workarea();
    const { x, y } = getPopoverPosition(iconBounds, workArea);
    this.window.move(x, y);
    this.activate();
  }

  hide() {
    this.window.hide();
  }

  /** Some panels take the focus on a click, which closes the window before the icon is told. */
  wasOpenBeforeClick(): boolean {
    return this.window.visible || getMonotonicTimeMs() - this.focusLossTimeMs < TRAY_CLICK_DELAY_MS;
  }

  /** Resolves to true when the user accepts `dialog`. The window stays open behind it. */
  async runDialog(dialog: Gtk.FileChooserNative): Promise<boolean> {
    if (this.openDialog) return false;
    this.openDialog = dialog;
    dialog.set_transient_for(this.window);
    const response = await new Promise<Gtk.ResponseType>((resolve) => {
      dialog.connect('response', (_dialog, responseType) => resolve(responseType));
      dialog.show();
    });
    this.openDialog = null;
    this.activate();
    return response === Gtk.ResponseType.ACCEPT;
  }

  private activate() {
    clearTimeout(this.focusPollTimer);
    // With the time of its last input event, focus stealing prevention would refuse the window.
    const gdkWindow = this.window.get_window();
    const isX11 = gdkWindow instanceof GdkX11.X11Window;
    const time = isX11 ? GdkX11.x11_get_server_time(gdkWindow) : Gdk.CURRENT_TIME;
    this.window.present_with_time(time);
  }

  /**
   * A keyboard grab (a menu, a volume key, the layout switcher) also takes the focus, but the window
   * manager's active window stays the same. GDK has no signal for a change of that window.
   */
  private hideWhenInactive() {
    if (!this.window.visible || this.openDialog) return;
    if (this.window.get_screen().get_active_window() === this.window.get_window()) {
      this.focusPollTimer = setTimeout(() => this.hideWhenInactive(), FOCUS_POLL_INTERVAL_MS);
      return;
    }
    this.focusLossTimeMs = getMonotonicTimeMs();
    this.hide();
  }
}
