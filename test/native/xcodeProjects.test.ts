import { existsSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { LANGUAGES, matchLanguage } from '../../src/domain/language';
import { findFiles, readPlistArray, readText, toAbsolutePath } from './projectFiles';
import { readXcodeProject } from './readXcodeProject';

const IOS_PROJECT_PATH = 'ios/Jotbell.xcodeproj/project.pbxproj';
const SORTED_LANGUAGES = [...LANGUAGES].sort();

/** Maps a system's tags, such as `zh-Hans`, to the app's languages. */
function toSortedLanguages(languageTags: string[]) {
  return languageTags.map((tag) => matchLanguage([tag])).sort();
}

describe.each([IOS_PROJECT_PATH, ...findFiles('desktop', /\.pbxproj$/)])('%s', (projectPath) => {
  const { directory, ...project } = readXcodeProject(projectPath);

  it('compiles every source file', () => {
    const sourcePaths = [directory, 'ios/Shared'].flatMap((sourceDirectory) =>
      findFiles(sourceDirectory, /\.(swift|mm?)$/),
    );

    expect(new Set(project.sourcePaths)).toEqual(new Set(sourcePaths));
  });

  it('references no missing file', () => {
    const missingPaths = project.referencedPaths
      .filter((filePath) => !/(^|\/)(Pods|build)\//.test(filePath))
      .filter((filePath) => !existsSync(toAbsolutePath(filePath)));

    expect(missingPaths).toEqual([]);
  });

  it('has the version of package.json', () => {
    expect(project.getSettingValues('MARKETING_VERSION')).toEqual([version]);
  });

  it('is entitled to the container that CloudKitClient opens', () => {
    const [entitlementsPath] = project.getSettingValues('CODE_SIGN_ENTITLEMENTS');

    const [containerId] = readPlistArray(
      `${directory}/${entitlementsPath}`,
      'com.apple.developer.icloud-container-identifiers',
    );

    expect(readText('ios/Shared/CloudKitClient.swift')).toContain(
      `CKContainer(identifier: "${containerId}")`,
    );
  });
});

describe('the iOS app', () => {
  const fontPaths = findFiles('assets/fonts', /\.ttf$/);

  it('declares every language to the system', () => {
    const languageTags = readPlistArray('ios/Jotbell/Info.plist', 'CFBundleLocalizations');

    expect(toSortedLanguages(languageTags)).toEqual(SORTED_LANGUAGES);
  });

  it('declares every language to the App Store', () => {
    const { strings } = JSON.parse(readText('ios/Jotbell/InfoPlist.xcstrings'));

    const languageTags = Object.keys(strings.CFBundleDisplayName.localizations);

    expect(toSortedLanguages(languageTags)).toEqual(SORTED_LANGUAGES);
  });

  it.each([
    ['CFBundleURLSchemes', 'jotbell'],
    ['UIBackgroundModes', 'remote-notification'],
  ])('sets %s to %s', (key, value) => {
    expect(readPlistArray('ios/Jotbell/Info.plist', key)).toEqual([value]);
  });

  it('bundles every font', () => {
    expect(readXcodeProject(IOS_PROJECT_PATH).resourcePaths).toEqual(
      expect.arrayContaining(fontPaths),
    );
  });

  it('registers every font', () => {
    expect(readPlistArray('ios/Jotbell/Info.plist', 'UIAppFonts').sort()).toEqual(
      fontPaths.map((fontPath) => path.basename(fontPath)).sort(),
    );
  });
});
