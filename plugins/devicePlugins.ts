import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { WIDGET_NAME } from '../src/domain/snapshot/widgetName';
import { MINUTE_MS } from '../src/domain/time/units';

const FONT_DIRECTORY = './node_modules/@expo-google-fonts';

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    `${FONT_DIRECTORY}/cinzel/400Regular/Cinzel_400Regular.ttf`,
    `${FONT_DIRECTORY}/inter/600SemiBold/Inter_600SemiBold.ttf`,
    `${FONT_DIRECTORY}/playfair-display/500Medium/PlayfairDisplay_500Medium.ttf`,
  ],
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_name',
      description: '@string/widget_description',
      previewImage: './targets/android-widget/preview.xml',
      minWidth: '140dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * MINUTE_MS,
    },
  ],
};

/** The config plugins of the widgets, the watch and the headset. */
export function listDevicePlugins(
  applicationId: string,
  appGroup: string,
): NonNullable<ExpoConfig['plugins']> {
  const iosWidget = {
    name: WIDGET_NAME,
    // Keys of the extension's string catalog.
    displayName: 'widget.name',
    description: 'widget.description',
    ios: {
      supportedFamilies: [
        'systemSmall',
        'systemMedium',
        'accessoryCircular',
        'accessoryRectangular',
        'accessoryInline',
      ],
    },
  };
  return [
    [
      'expo-widgets',
      { bundleIdentifier: `${applicationId}.widgets`, groupIdentifier: appGroup, widgets: [iosWidget] },
    ],
    ['react-native-android-widget', ANDROID_WIDGETS],
    './plugins/withAndroidWidgetStrings.ts',
    '@bacons/apple-targets',
    ['./plugins/withAppleDevices.ts', { appGroup }],
  ];
}
