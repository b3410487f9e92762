import Gio from 'gi://Gio';
import Gtk from 'gi://Gtk?version=3.0';
import bellSvg from '../../assets/icon/bell-outline.svg?raw';
import type { StatusItemState } from '../bridge/protocol';
import { APPLICATION_NAME } from './application';
import { createTrayIconSvg } from './createTrayIconSvg';
import type { Rectangle } from './getPopoverPosition';

interface TrayIconHandlers {
  onClick: () => void;
  onOpen: () => void;
  onQuit: () => void;
}

/** `Gtk.StatusIcon` is deprecated, but an app indicator reports neither clicks nor its position. */
export class TrayIcon {
  private readonly icon = new Gtk.StatusIcon({ title: APPLICATION_NAME });
  // The page replaces these labels. They keep Quit usable when it fails to load.
  private readonly openItem = new Gtk.MenuItem({ label: 'Open Jotbell', visible: true });
  private readonly quitItem = new Gtk.MenuItem({ label: 'Quit Jotbell', visible: true });
  private readonly menu = new Gtk.Menu();

  constructor({ onClick, onOpen, onQuit }: TrayIconHandlers) {
    this.openItem.connect('activate', onOpen);
    this.quitItem.connect('activate', onQuit);
    this.menu.append(this.openItem);
    this.menu.append(this.quitItem);

    this.icon.connect('activate', onClick);
    this.icon.connect('popup-menu', () => this.menu.popup_at_pointer(null));
    this.drawIcon(0);
  }

  setState({ dueCount, openLabel, quitLabel }: StatusItemState) {
    this.openItem.set_label(openLabel);
    this.quitItem.set_label(quitLabel);
    this.drawIcon(dueCount);
  }

  /** Returns the icon's area on the screen, or `null` when the desktop has no X11 tray. */
  getBounds(): Rectangle | null {
    if (!this.icon.is_embedded()) return null;
    const [isKnown, , bounds] = this.icon.get_geometry();
    return isKnown ? bounds : null;
  }

  private drawIcon(dueCount: number) {
    const svgBytes = new TextEncoder().encode(createTrayIconSvg(bellSvg, dueCount));
    this.icon.set_from_gicon(Gio.BytesIcon.new(svgBytes));
  }
}
