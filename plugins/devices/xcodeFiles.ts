import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PBXNativeTarget, type XcodeProject } from '@bacons/xcode';
import type { FileType } from '@bacons/xcode/json';

/** The library infers the type of every other file from its extension. */
const STRING_CATALOG_TYPE = 'text.json.xcstrings' as FileType;

/** File contents by relative path. */
export type GeneratedFiles = Record<string, string | Buffer>;

export function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`The Xcode project has no native target named "${name}".`);
  return target;
}

export function writeFiles(directory: string, files: GeneratedFiles): void {
  for (const [relativePath, contents] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, contents);
  }
}

/** Compiles the Swift files of `directory` into `targets`, and copies its other entries, except Info.plist. */
export function linkDirectory(project: XcodeProject, directory: string, targets: PBXNativeTarget[]): void {
  const group = project.rootObject.props.mainGroup.createGroup({
    name: path.basename(directory),
    path: path.relative(project.getProjectRoot(), directory),
  });
  for (const name of readdirSync(directory).filter((entry) => !entry.startsWith('.'))) {
    const fileRef = group.createFile({
      path: name,
      sourceTree: '<group>',
      ...(name.endsWith('.xcstrings') && { lastKnownFileType: STRING_CATALOG_TYPE }),
    });
    if (name === 'Info.plist') continue;
    for (const target of targets) {
      const phase = name.endsWith('.swift') ? target.getSourcesBuildPhase() : target.getResourcesBuildPhase();
      phase.createFile({ fileRef });
    }
  }
}
