import { LANGUAGES, matchLanguage } from '../../src/domain/language';
import { getColors } from '../../src/theme/colors';
import { LAUNCH_SCREEN } from '../../src/theme/launchScreen';
import { findCaptures, findFiles, readText } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';

function readColors(resourceDirectory: string) {
  const xml = readText(`${SOURCE_DIRECTORY}/res/${resourceDirectory}/colors.xml`);
  const matches = xml.matchAll(/name="(\w+)">(#\w+)/g);
  return Object.fromEntries(Array.from(matches, ([, name, color]) => [name, color]));
}

it('declares every language', () => {
  const config = readText(`${SOURCE_DIRECTORY}/res/xml/locales_config.xml`);

  const languageTags = findCaptures(config, /<locale android:name="(.+?)"/g);

  expect(languageTags.map((tag) => matchLanguage([tag]))).toEqual(LANGUAGES);
});

it('reads its version from package.json', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /def (\w+) = .*package\.json.*\.version\n[^]*versionName = \1\n/,
  );
});

it('signs no release build with the debug key', () => {
  expect(readText('android/app/build.gradle')).not.toContain('signingConfigs.debug');
});

it.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'])(
  'requests the permission %s',
  (permission) => {
    expect(readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`)).toContain(
      `<uses-permission android:name="android.permission.${permission}" />`,
    );
  },
);

it.each([
  ['Auto Backup', 'android:allowBackup="true"'],
  ['right-to-left layout', 'android:supportsRtl="true"'],
  ['jotbell://add links', 'android:scheme="jotbell" android:host="add"'],
  ['shared text', '"android.intent.action.SEND"'],
  ['time zone changes', '"android.intent.action.TIMEZONE_CHANGED"'],
])('declares support for %s', (_feature, expectedText) => {
  expect(readText(`${SOURCE_DIRECTORY}/AndroidManifest.xml`)).toContain(expectedText);
});

it('starts the headless task that index.js registers', () => {
  const [taskKey] = findCaptures(readText('index.js'), /registerHeadlessTask\(\s*'(\w+)'/g);

  expect(readText(`${SOURCE_DIRECTORY}/java/app/jotbell/TimeZoneChangeReceiver.kt`)).toContain(
    `TASK_KEY = "${taskKey}"`,
  );
});

it('has the small icon that notifications name', () => {
  const source = readText('src/native/notifee/toNotifeeNotification.ts');
  const [iconName] = findCaptures(source, /ANDROID_SMALL_ICON = '(\w+)'/g);

  expect(findFiles(`${SOURCE_DIRECTORY}/res`, /\.xml$/)).toContain(
    `${SOURCE_DIRECTORY}/res/drawable/${iconName}.xml`,
  );
});

it('launches on the color of the loading screen', () => {
  expect(readColors('values').launch_background).toBe(LAUNCH_SCREEN.backgroundColor);
});

it.each([
  ['light', 'values'],
  ['dark', 'values-night'],
])("has the %s theme's colors in %s", (colorScheme, resourceDirectory) => {
  const { accentStrong, background } = getColors(colorScheme, 'green');

  expect(readColors(resourceDirectory)).toMatchObject({ accent: accentStrong, background });
});
