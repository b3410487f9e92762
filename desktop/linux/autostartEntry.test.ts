import { createAutostartEntry, isEntryEnabled } from './autostartEntry';

it.each([
  ['/My Apps/jotbell.js', '"/My Apps/jotbell.js"'],
  ['/100%/jotbell.js', '"/100%%/jotbell.js"'],
  ['/$a "b"/jotbell.js', String.raw`"/\\$a \\"b\\"/jotbell.js"`],
  ['/a\\b/jotbell.js', String.raw`"/a\\\\b/jotbell.js"`],
])('quotes the program path %s', (programPath, expectedArgument) => {
  expect(createAutostartEntry(programPath)).toContain(
    `\nExec=gjs --module ${expectedArgument} --background\n`,
  );
});

it.each([
  ['Hidden=false', true],
  ['Hidden=true', false],
  ['X-GNOME-Autostart-enabled=false', false],
])('reads an entry with %s as enabled: %s', (line, expected) => {
  expect(isEntryEnabled(createAutostartEntry('/jotbell.js') + line)).toBe(expected);
});
