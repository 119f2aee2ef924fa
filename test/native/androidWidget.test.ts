import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { LANGUAGES } from '@/domain/language';
import { TRANSLATIONS } from '@/i18n/resources';
import { DEFAULT_PALETTE } from '@/theme/palettes';

import { PREBUILD_DIRECTORY, readPrebuildFile } from './output';

const MAIN_DIRECTORY = 'android/app/src/main';

it('registers the receiver for widget updates', async () => {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(PREBUILD_DIRECTORY, MAIN_DIRECTORY, 'AndroidManifest.xml'),
  );

  expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).receiver).toMatchObject([
    {
      $: {
        'android:name': '.widget.BestSky',
        'android:exported': 'false',
        'android:label': '@string/widget_name',
      },
      'intent-filter': [
        {
          action: expect.arrayContaining([
            { $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } },
          ]),
        },
      ],
      'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_bestsky' } }],
    },
  ]);
});

it("has the receiver's class", () => {
  expect(readPrebuildFile(`${MAIN_DIRECTORY}/java/app/duskline/widget/BestSky.java`)).toContain(
    'class BestSky extends RNWidgetProvider',
  );
});

it('redraws the widget every half hour', () => {
  expect(readPrebuildFile(`${MAIN_DIRECTORY}/res/xml/widgetprovider_bestsky.xml`)).toContain(
    'android:updatePeriodMillis="1800000"',
  );
});

it('gives the picker a preview image', () => {
  expect(readPrebuildFile(`${MAIN_DIRECTORY}/res/xml/widgetprovider_bestsky.xml`)).toContain(
    'android:previewImage="@drawable/bestsky_preview"',
  );
});

it("draws the preview in the app's palette", () => {
  const colors = readPrebuildFile(`${MAIN_DIRECTORY}/res/drawable/bestsky_preview.xml`).match(/#\w+/g)!;

  expect(Object.values(DEFAULT_PALETTE)).toEqual(expect.arrayContaining(colors));
});

it("ships the widget's fonts", () => {
  expect(readdirSync(path.join(PREBUILD_DIRECTORY, MAIN_DIRECTORY, 'assets/fonts'))).toEqual([
    'Cinzel_400Regular.ttf',
    'Inter_600SemiBold.ttf',
    'PlayfairDisplay_500Medium.ttf',
  ]);
});

it("points the picker's description to the localized string", () => {
  expect(readPrebuildFile(`${MAIN_DIRECTORY}/res/values/strings.xml`)).toMatch(
    /name="widget_bestsky_description"[^>]*>@string\/widget_description</,
  );
});

it.each(LANGUAGES)("has the picker's name and description in %s", (language) => {
  const directory = language === 'en' ? 'values' : `values-b+${language}`;
  const { name, description } = TRANSLATIONS[language].devices.widget;

  const strings = readPrebuildFile(`${MAIN_DIRECTORY}/res/${directory}/widget_strings.xml`).replaceAll(
    '\\',
    '',
  );

  expect(strings).toContain(`<string name="widget_name">${name}</string>`);
  expect(strings).toContain(`<string name="widget_description">${description}</string>`);
});
