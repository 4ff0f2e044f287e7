/** Checks both phone projects as far as can be done with neither platform's SDK. */
import { existsSync } from 'node:fs';
import { dependencies } from '../package.json';
import { runCheck } from './lib/command';
import { inProject } from './lib/paths';
import { reactNative, scratchFolder } from './lib/tools';
import { androidProblems } from './native/android';
import { iosProblems } from './native/ios';
import { versionProblems } from './native/version';

function linkingProblems(): string[] {
  const linked: Record<string, { platforms: Record<string, unknown> }> =
    JSON.parse(reactNative('config')).dependencies;
  return Object.keys(dependencies)
    .filter(name => existsSync(inProject('node_modules', name, 'android')))
    .filter(
      name => !linked[name]?.platforms.ios || !linked[name].platforms.android,
    )
    .map(name => `${name} is not autolinked on both platforms.`);
}

runCheck(() => {
  reactNative('codegen', '--outputPath', scratchFolder());
  return [
    ...iosProblems(),
    ...androidProblems(),
    ...versionProblems(),
    ...linkingProblems(),
  ];
}, 'Both phone projects parse, their resources exist, and autolinking and codegen succeed.');
