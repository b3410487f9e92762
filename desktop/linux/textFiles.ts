import GLib from 'gi://GLib';

const USER_ONLY_DIRECTORY_MODE = 0o700;
const USER_ONLY_FILE_MODE = 0o600;

/** Returns `null` when `path` does not exist. Throws on invalid UTF-8 and on any other failure. */
export function readTextFile(path: string): string | null {
  try {
    const [, bytes] = GLib.file_get_contents(path);
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const isMissing =
      error instanceof GLib.Error && error.matches(GLib.FileError, GLib.FileError.NOENT);
    if (isMissing) return null;
    throw error;
  }
}

/** Writes a temporary file that only the user can read, syncs it and renames it to `path`. */
export function replaceTextFile(path: string, contents: string) {
  GLib.mkdir_with_parents(GLib.path_get_dirname(path), USER_ONLY_DIRECTORY_MODE);
  const flags = GLib.FileSetContentsFlags.CONSISTENT | GLib.FileSetContentsFlags.DURABLE;
  GLib.file_set_contents_full(path, new TextEncoder().encode(contents), flags, USER_ONLY_FILE_MODE);
}
