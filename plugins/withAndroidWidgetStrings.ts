import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, XML } from 'expo/config-plugins';

import { LANGUAGES } from '../src/domain/language';
import { TRANSLATIONS } from '../src/i18n/resources';

/** Writes the widget picker's `widget_name` and `widget_description` in every language. */
const withAndroidWidgetStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
      for (const language of LANGUAGES) {
        const texts = TRANSLATIONS[language].devices.widget;
        const strings = (['name', 'description'] as const).map((key) => ({
          $: { name: `widget_${key}` },
          _: texts[key],
        }));
        await XML.writeXMLAsync({
          path: path.join(
            resourceDirectory,
            language === 'en' ? 'values' : `values-b+${language}`,
            'widget_strings.xml',
          ),
          xml: { resources: { string: strings } },
        });
      }
      return modConfig;
    },
  ]);

export default withAndroidWidgetStrings;
