import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { type PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from 'expo/config-plugins';

import { buildDomeBundle } from './devices/domeBundle';
import { buildIconCatalog, drawDomeTextures } from './devices/headsetImages';
import { addHeadsetTarget } from './devices/headsetTarget';
import { buildStringCatalog } from './devices/strings';
import { buildConstantsSource, buildPaletteSource } from './devices/swiftConstants';
import { findTarget, type GeneratedFiles, linkDirectory, writeFiles } from './devices/xcodeFiles';
import { LANGUAGES } from '../src/domain/language';

/**
 * Adds the headset target, and gives the widget, watch and headset targets what is generated from the app's sources.
 * It is a finalized mod, because expo-widgets and @bacons/apple-targets must have written their targets.
 */
const withAppleDevices: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(projectRoot));
      const widget = findTarget(project, 'ExpoWidgetsTarget');
      const watchTargets = ['DusklineWatch', 'DusklineComplication'].map((name) => findTarget(project, name));
      const headset = addHeadsetTarget(project, modConfig);

      function addGeneratedFiles(name: string, targets: PBXNativeTarget[], files: GeneratedFiles): void {
        const directory = path.join(platformProjectRoot, 'Generated', name);
        writeFiles(directory, files);
        linkDirectory(project, directory, targets);
      }

      // apple-targets' own `_shared` directory would also be compiled into the phone app.
      linkDirectory(project, path.join(projectRoot, 'targets/watch-shared'), watchTargets);
      linkDirectory(project, path.join(projectRoot, 'targets/headset'), [headset]);
      addGeneratedFiles('Theme', [...watchTargets, headset], { 'Palette.swift': buildPaletteSource() });
      addGeneratedFiles('Widget', [widget], { 'Localizable.xcstrings': buildStringCatalog('widget') });
      addGeneratedFiles('Watch', watchTargets, {
        'BuildConstants.swift': buildConstantsSource(appGroup),
        'Localizable.xcstrings': buildStringCatalog('watch'),
      });
      addGeneratedFiles('Headset', [headset], {
        'dome.js': await buildDomeBundle(projectRoot),
        'Localizable.xcstrings': buildStringCatalog('headset'),
        ...drawDomeTextures(),
        ...buildIconCatalog(projectRoot),
      });

      const { props } = project.rootObject;
      props.knownRegions = [...new Set([...props.knownRegions, ...LANGUAGES])];
      writeFileSync(project.filePath, build(project.toJSON()));
      return modConfig;
    },
  ]);

export default withAppleDevices;
