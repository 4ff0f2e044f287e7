/** Whether the Android project has everything that it names, and the settings that its libraries need. */
import { existsSync } from 'node:fs';
import { inProject } from '../lib/paths';
import { pathsUnder, readProjectFile, readXml } from './files';

const MAIN = 'android/app/src/main';

const REQUIRED_SETTINGS = [
  'android.builtInKotlin=false',
  'android.newDsl=false',
];

export function androidProblems(): string[] {
  const files = pathsUnder(MAIN);
  const xml = files
    .filter(path => path.endsWith('.xml'))
    .map(readXml)
    .join('\n');
  const isDefined = (type = '', name = '') =>
    xml.includes(`<${type} name="${name}"`) ||
    files.some(
      path =>
        path.startsWith(`${MAIN}/res/${type}`) && path.includes(`/${name}.`),
    );
  const gathered = readProjectFile('android/app/build.gradle').matchAll(
    /from\("(.+?)"\) \{ include "([^*"]*)/g,
  );

  const missing = [
    ...[...xml.matchAll(/@(\w+)\/(\w+)/g)].filter(
      ([, type, name]) => !isDefined(type, name),
    ),
    ...[...xml.matchAll(/android:name="\.(\w+)"/g)].filter(
      ([, name]) => !files.some(path => path.endsWith(`/${name}.kt`)),
    ),
    ...[...gathered].filter(
      ([, ...parts]) => !existsSync(inProject('android/app', ...parts)),
    ),
  ];
  const settings = readProjectFile('android/gradle.properties').split(/\r?\n/);
  return [
    ...missing.map(
      ([named]) => `The Android project names ${named}, which does not exist.`,
    ),
    ...REQUIRED_SETTINGS.filter(line => !settings.includes(line)).map(
      line =>
        `The libraries do not build without ${line} in gradle.properties.`,
    ),
  ];
}
