import Gio from 'gi://Gio';
import GLib from 'gi://GLib';
import { APPLICATION_ID } from './application';
import { createAutostartEntry, isEntryEnabled } from './autostartEntry';
import { readTextFile, replaceTextFile } from './textFiles';

const ENTRY_PATH = `${GLib.get_user_config_dir()}/autostart/${APPLICATION_ID}.desktop`;

export function isAutostartEnabled(): boolean {
  const entry = readTextFile(ENTRY_PATH);
  return entry !== null && isEntryEnabled(entry);
}

export function setAutostartEnabled(isEnabled: boolean, programPath: string) {
  if (isEnabled) replaceTextFile(ENTRY_PATH, createAutostartEntry(programPath));
  else if (isAutostartEnabled()) Gio.File.new_for_path(ENTRY_PATH).delete(null);
}
