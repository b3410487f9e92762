import { APPLICATION_NAME, BACKGROUND_OPTION } from './application';

/** How the desktop's own settings turn an entry off without deleting it. */
const DISABLED_ENTRY_PATTERN = /^(?:Hidden\s*=\s*true|X-GNOME-Autostart-enabled\s*=\s*false)/m;

/** Applies the Desktop Entry Specification's rules: quoting, then string escapes and field codes. */
function quoteExecArgument(argument: string): string {
  const quotedArgument = `"${argument.replace(/["`$\\]/g, '\\$&')}"`;
  return quotedArgument.replaceAll('\\', '\\\\').replaceAll('\n', '\\n').replaceAll('%', '%%');
}

export function createAutostartEntry(programPath: string): string {
  return `[Desktop Entry]
Type=Application
Name=${APPLICATION_NAME}
Exec=gjs --module ${quoteExecArgument(programPath)} ${BACKGROUND_OPTION}
`;
}

export function isEntryEnabled(entry: string): boolean {
  return !DISABLED_ENTRY_PATTERN.test(entry);
}
