/** Whether everything that the Android project names is there. */
import { existsSync } from 'node:fs';
import { inProject } from '../lib/paths';
import { pathsUnder, readText, readXml } from './files';

const MAIN = 'android/app/src/main';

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
  const gathered = readText('android/app/build.gradle').matchAll(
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
  return missing.map(
    ([named]) => `The Android project names ${named}, which does not exist.`,
  );
}
