import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXCopyFilesBuildPhase, PBXFileReference, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { LANGUAGES } from '@/domain/language';
import { TRANSLATIONS } from '@/i18n/resources';

import { BUILD_ENVIRONMENT, PREBUILD_DIRECTORY, readPrebuildFile } from './output';
import { findTarget } from '../../plugins/devices/xcodeFiles';

const APP_GROUP = 'group.app.duskline';
const IOS_DIRECTORY = path.join(PREBUILD_DIRECTORY, 'ios');

const project = XcodeProject.open(path.join(IOS_DIRECTORY, 'Duskline.xcodeproj/project.pbxproj'));

function getSettings(targetName: string): Record<string, unknown> {
  return { ...findTarget(project, targetName).getDefaultConfiguration().props.buildSettings };
}

/** The paths of a target's sources and resources, from its build phases and its synchronized directories. */
function listFiles(targetName: string): string[] {
  const target = findTarget(project, targetName);
  const synchronized = (target.props.fileSystemSynchronizedGroups ?? []).flatMap(({ props }) => {
    const directory = path.join(PREBUILD_DIRECTORY, 'targets', props.path!);
    return readdirSync(directory).map((name) => path.join(directory, name));
  });
  const referenced = [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.getFileReferences())
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getRealPath());
  return [...synchronized, ...referenced];
}

function readSwiftSources(targetName: string): string {
  return listFiles(targetName)
    .filter((filePath) => filePath.endsWith('.swift'))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n');
}

function readStringCatalog(targetName: string) {
  const [catalogPath] = listFiles(targetName).filter((filePath) =>
    filePath.endsWith('Localizable.xcstrings'),
  );
  return JSON.parse(readFileSync(catalogPath!, 'utf8')).strings;
}

it('has the five targets', () => {
  expect(project.rootObject.props.targets.map(({ props }) => props.name).sort()).toEqual([
    'Duskline',
    'DusklineComplication',
    'DusklineHeadset',
    'DusklineWatch',
    'ExpoWidgetsTarget',
  ]);
});

describe.each([
  {
    name: 'ExpoWidgetsTarget',
    settings: { PRODUCT_BUNDLE_IDENTIFIER: 'app.duskline.widgets' },
    files: ['index.swift', 'BestSky.swift'],
  },
  {
    name: 'DusklineWatch',
    settings: {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.duskline.watch',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.duskline',
      SDKROOT: 'watchos',
    },
    files: [
      'WatchApp.swift',
      'WatchState.swift',
      'Snapshot.generated.swift',
      'Palette.swift',
      'BuildConstants.swift',
      'Assets.xcassets',
    ],
  },
  {
    name: 'DusklineComplication',
    settings: { PRODUCT_BUNDLE_IDENTIFIER: 'app.duskline.watch.complication', SDKROOT: 'watchos' },
    files: [
      'ScoreComplication.swift',
      'WatchState.swift',
      'Snapshot.generated.swift',
      'Palette.swift',
      'BuildConstants.swift',
    ],
  },
  {
    name: 'DusklineHeadset',
    settings: { PRODUCT_BUNDLE_IDENTIFIER: 'app.duskline.headset', SDKROOT: 'xros' },
    files: [
      'HeadsetApp.swift',
      'Dome.generated.swift',
      'Palette.swift',
      'dome.js',
      'disc.png',
      'glow.png',
      'Assets.xcassets',
    ],
  },
])('$name', ({ name, settings, files }) => {
  it('has its identifier, platform and signing team', () => {
    expect(getSettings(name)).toMatchObject({
      ...settings,
      DEVELOPMENT_TEAM: BUILD_ENVIRONMENT.APPLE_TEAM_ID,
    });
  });

  it('has its sources and resources', () => {
    expect(listFiles(name).map((filePath) => path.basename(filePath))).toEqual(expect.arrayContaining(files));
  });

  it('refers only to files that exist', () => {
    const infoPath = path.join(IOS_DIRECTORY, String(getSettings(name).INFOPLIST_FILE));

    expect([infoPath, ...listFiles(name)].filter((filePath) => !existsSync(filePath))).toEqual([]);
  });

  it('has one entry point', () => {
    expect(readSwiftSources(name).match(/^@main$/gm)).toHaveLength(1);
  });

  it('has every string key of its Swift sources in every language', () => {
    const catalog = readStringCatalog(name);
    const keys = readSwiftSources(name).match(/(?<=")(widget|watch|headset)\.\w+(?=")/g)!;

    for (const key of keys) expect(Object.keys(catalog[key].localizations)).toEqual(LANGUAGES);
  });
});

it('gives the string catalogs the file type that makes Xcode compile them', () => {
  const projectText = readPrebuildFile('ios/Duskline.xcodeproj/project.pbxproj');

  expect(
    projectText.match(/path = Localizable\.xcstrings;.*lastKnownFileType = text\.json\.xcstrings;/g),
  ).toHaveLength(3);
});

it("takes the catalogs' texts from the app's translations", () => {
  expect(readStringCatalog('ExpoWidgetsTarget')['widget.name'].localizations.de.stringUnit.value).toBe(
    TRANSLATIONS.de.devices.widget.name,
  );
});

it.each(['DusklineWatch', 'DusklineComplication', 'DusklineHeadset'])(
  'defines every colour that %s uses',
  (name) => {
    const sources = readSwiftSources(name);

    for (const color of sources.match(/(?<=palette\.|Palette\.standard\.)\w+/g)!)
      expect(sources).toContain(`let ${color}: `);
  },
);

// quicktype capitalizes acronyms, so the JSON key `startMs` becomes the property `startMS`.
it.each(['DusklineWatch', 'DusklineComplication', 'DusklineHeadset'])(
  'uses the Swift name of each renamed JSON key in %s',
  (name) => {
    const sources = readSwiftSources(name);
    const renamedKeys = [...sources.matchAll(/case (\w+) = "(?!\1")(\w+)"/g)].map((match) => match[2]!);
    const identifiers = new Set(sources.replaceAll(/"\w+"|\/\/.*/g, '').match(/\w+/g));

    expect(renamedKeys).not.toEqual([]);
    expect(renamedKeys.filter((key) => identifiers.has(key))).toEqual([]);
  },
);

it.each(['Duskline', 'ExpoWidgetsTarget', 'DusklineWatch', 'DusklineComplication'])(
  'gives %s the app group and no other entitlement',
  (name) => {
    const entitlements = plist.parse(readPrebuildFile(`ios/${getSettings(name).CODE_SIGN_ENTITLEMENTS}`));

    expect({ ...entitlements }).toEqual({ 'com.apple.security.application-groups': [APP_GROUP] });
  },
);

it('tells the widget and the watch code the same app group', () => {
  expect(plist.parse(readPrebuildFile('ios/Duskline/Info.plist')).ExpoWidgetsAppGroupIdentifier).toBe(
    APP_GROUP,
  );
  expect(readSwiftSources('DusklineComplication')).toContain(`appGroup = "${APP_GROUP}"`);
});

it.each([
  ['Duskline', ['DusklineWatch.app', 'ExpoWidgetsTarget.appex']],
  ['DusklineWatch', ['DusklineComplication.appex']],
])('embeds in %s exactly %j', (name, expected) => {
  const products = findTarget(project, name)
    .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
    .flatMap((phase) => phase.getFileReferences().map(({ props }) => props.path));

  expect(products.sort()).toEqual(expected);
});

it('offers the widget on the home screen and the lock screen', () => {
  expect(readPrebuildFile('ios/ExpoWidgetsTarget/BestSky.swift')).toContain(
    '[.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline]',
  );
});
