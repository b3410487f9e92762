import Gio from 'gi://Gio';

const TICK_INTERVAL_MS = 30_000;
const LOGIN_SERVICE_NAME = 'org.freedesktop.login1';

function subscribeToWake(connection: Gio.DBusConnection, onWake: () => void) {
  connection.signal_subscribe(
    LOGIN_SERVICE_NAME,
    'org.freedesktop.login1.Manager',
    'PrepareForSleep',
    '/org/freedesktop/login1',
    null,
    Gio.DBusSignalFlags.NONE,
    (_connection, _sender, _path, _interface, _signal, parameters) => {
      const isSuspending = parameters.get_child_value(0).get_boolean();
      if (!isSuspending) onWake();
    },
  );
}

/** Calls `onTick` every `TICK_INTERVAL_MS`, and at once when the system resumes from suspend. */
export function startTicks(onTick: () => void) {
  setInterval(onTick, TICK_INTERVAL_MS);
  // Without logind, the watch never fires and the next interval reports the wake.
  Gio.bus_watch_name(
    Gio.BusType.SYSTEM,
    LOGIN_SERVICE_NAME,
    Gio.BusNameWatcherFlags.NONE,
    (connection) => subscribeToWake(connection, onTick),
    null,
  );
}
