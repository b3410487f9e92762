import { findCaptures, readPlistArray, readText } from '../../test/native/projectFiles';
import {
  BRIDGE_METHODS,
  EVENT_FUNCTION_NAME,
  MESSAGE_HANDLER_NAME,
  PAGE_SCHEME,
  PAGE_URL,
} from './protocol';

const HOST_DIRECTORY = 'desktop/macos/Jotbell';

it('has a handler for exactly the bridge methods', () => {
  const source = readText(`${HOST_DIRECTORY}/RequestHandler.swift`);

  const handledMethods = findCaptures(source, /^ +case "(\w+)":/gm);

  expect(handledMethods.sort()).toEqual([...BRIDGE_METHODS].sort());
});

it('encodes exactly the event types of the protocol', () => {
  const expectedTypes = findCaptures(readText('desktop/bridge/protocol.ts'), /\{ type: '(\w+)'/g);

  const types = findCaptures(
    readText(`${HOST_DIRECTORY}/BridgeMessages.swift`),
    /"type": "(\w+)"/g,
  );

  expect(types).toContain('tick');
  expect(types.sort()).toEqual(expectedTypes.sort());
});

it.each([
  `name: "${MESSAGE_HANDLER_NAME}"`,
  `window.${EVENT_FUNCTION_NAME}(eventJson)`,
  `forURLScheme: "${PAGE_SCHEME}"`,
  `URL(string: "${PAGE_URL}")`,
])('connects to the page with %s', (expectedSource) => {
  expect(readText(`${HOST_DIRECTORY}/PopoverPage.swift`)).toContain(expectedSource);
});

it.each([
  ['LSUIElement', 'Info.plist'],
  ['com.apple.security.app-sandbox', 'Jotbell.entitlements'],
])('sets %s in %s', (key, fileName) => {
  expect(readText(`${HOST_DIRECTORY}/${fileName}`)).toMatch(
    new RegExp(`<key>${key}</key>\\s*<true/>`),
  );
});

it.each(['CFBundleURLSchemes', 'CFBundleLocalizations'])('has the %s of the iOS app', (key) => {
  expect(readPlistArray(`${HOST_DIRECTORY}/Info.plist`, key)).toEqual(
    readPlistArray('ios/Jotbell/Info.plist', key),
  );
});

it('has a current copy of the menu bar icon in its asset catalog', () => {
  expect(readText(`${HOST_DIRECTORY}/Assets.xcassets/StatusIcon.imageset/bell-outline.svg`)).toBe(
    readText('assets/icon/bell-outline.svg'),
  );
});
