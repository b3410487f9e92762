import Gdk from 'gi://Gdk?version=3.0';
import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import Gtk from 'gi://Gtk?version=3.0';
import System from 'system';
import { APPLICATION_ID, APPLICATION_NAME, BACKGROUND_OPTION } from './application';
import { LinuxHost } from './LinuxHost';

GLib.set_prgname(APPLICATION_ID);
GLib.set_application_name(APPLICATION_NAME);
// Wayland lets no client position its window, so XWayland is preferred where it runs.
Gdk.set_allowed_backends('x11,*');

// A second process finds APPLICATION_ID on the session bus, activates the first one and exits.
const application = new Gtk.Application({ application_id: APPLICATION_ID });

application.connect('startup', () => {
  const host = new LinuxHost(application, Gio.File.new_for_uri(import.meta.url));
  let isBackgroundLaunch = System.programArgs.includes(BACKGROUND_OPTION);
  application.connect('activate', () => {
    if (!isBackgroundLaunch) host.openPopover({ type: 'opened' });
    isBackgroundLaunch = false;
  });
});

System.exit(application.run([]));
