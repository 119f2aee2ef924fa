import {
  PBXFileReference,
  type PBXNativeTarget,
  XCBuildConfiguration,
  XCConfigurationList,
  type XcodeProject,
} from '@bacons/xcode';
import type { BuildSettings } from '@bacons/xcode/json';
import type { ExpoConfig } from 'expo/config';

const TARGET_NAME = 'DusklineHeadset';

const SETTINGS_BY_CONFIGURATION = {
  Debug: { SWIFT_OPTIMIZATION_LEVEL: '-Onone' },
  Release: { SWIFT_OPTIMIZATION_LEVEL: '-O', SWIFT_COMPILATION_MODE: 'wholemodule' },
};

/** Adds the visionOS app. It is an app of its own, so the phone app neither embeds it nor depends on it. */
export function addHeadsetTarget(project: XcodeProject, config: ExpoConfig): PBXNativeTarget {
  const commonSettings = {
    ASSETCATALOG_COMPILER_APPICON_NAME: 'AppIcon',
    CODE_SIGN_STYLE: 'Automatic',
    CURRENT_PROJECT_VERSION: config.ios?.buildNumber ?? '1',
    ...(config.ios?.appleTeamId && { DEVELOPMENT_TEAM: config.ios.appleTeamId }),
    GENERATE_INFOPLIST_FILE: 'YES',
    INFOPLIST_FILE: '../targets/headset/Info.plist',
    INFOPLIST_KEY_CFBundleDisplayName: config.name,
    LD_RUNPATH_SEARCH_PATHS: '$(inherited) @executable_path/Frameworks',
    MARKETING_VERSION: config.version,
    PRODUCT_BUNDLE_IDENTIFIER: `${config.ios?.bundleIdentifier}.headset`,
    PRODUCT_NAME: '$(TARGET_NAME)',
    SDKROOT: 'xros',
    SUPPORTED_PLATFORMS: 'xros xrsimulator',
    SWIFT_VERSION: '5.0',
    TARGETED_DEVICE_FAMILY: '7',
    XROS_DEPLOYMENT_TARGET: '2.0',
  };
  const buildConfigurations = Object.entries(SETTINGS_BY_CONFIGURATION).map(([name, settings]) =>
    XCBuildConfiguration.create(project, {
      name,
      buildSettings: { ...commonSettings, ...settings } as BuildSettings,
    }),
  );
  const productReference = PBXFileReference.create(project, {
    explicitFileType: 'wrapper.application',
    includeInIndex: 0,
    path: `${TARGET_NAME}.app`,
    sourceTree: 'BUILT_PRODUCTS_DIR',
  });
  project.rootObject.ensureProductGroup().props.children.push(productReference);

  return project.rootObject.createNativeTarget({
    name: TARGET_NAME,
    productName: TARGET_NAME,
    productReference,
    productType: 'com.apple.product-type.application',
    buildConfigurationList: XCConfigurationList.create(project, {
      buildConfigurations,
      defaultConfigurationName: 'Release',
    }),
  });
}
