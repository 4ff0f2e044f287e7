/** Whether both phone projects carry the version that About shows. */
import { version } from '../../package.json';
import { readProjectFile } from './files';

const DECLARATIONS = {
  'android/app/build.gradle': /versionName "(.+)"/g,
  'ios/Lakeside.xcodeproj/project.pbxproj': /MARKETING_VERSION = "?(.+?)"?;/g,
};

export function versionProblems(): string[] {
  return Object.entries(DECLARATIONS).flatMap(([path, pattern]) => {
    const found = [...readProjectFile(path).matchAll(pattern)];
    return found.length > 0 && found.every(([, each]) => each === version)
      ? []
      : `${path} does not give the version in package.json, ${version}.`;
  });
}
