import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const GENERATED_DIRECTORIES = ['build', 'DerivedData', 'Pods', '.cxx', '.gradle', '.kotlin'];

/** Every other path in this directory is relative to the repository's root. */
export function toAbsolutePath(filePath: string): string {
  return path.join(ROOT_DIRECTORY, filePath);
}

export function readText(filePath: string): string {
  return readFileSync(toAbsolutePath(filePath), 'utf8');
}

/** Returns the files under `directory` whose path matches `pattern`, without build output. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(toAbsolutePath(directory), { withFileTypes: true })
    .filter(({ name }) => !GENERATED_DIRECTORIES.includes(name))
    .flatMap((entry) => {
      const entryPath = path.posix.join(directory, entry.name);
      if (entry.isDirectory()) return findFiles(entryPath, pattern);
      return pattern.test(entryPath) ? [entryPath] : [];
    });
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, capture = '']) => capture);
}

/** Returns the strings of the array under `key` in an XML property list. */
export function readPlistArray(filePath: string, key: string): string[] {
  const pattern = new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, 'gs');
  return findCaptures(readText(filePath), pattern).flatMap((array) =>
    findCaptures(array, /<string>(.*?)<\/string>/g),
  );
}
