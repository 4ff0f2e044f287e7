/** Builds each platform's release bundle, compiles it for Hermes, and checks what went in. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { dependencies } from '../package.json';
import { runCheck } from './lib/command';
import { inProject } from './lib/paths';
import { reactNative, scratchFolder } from './lib/tools';

const HERMESC = inProject(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const TOOLING =
  /^(dev|test|scripts|data)\/|__tests__|node_modules\/(maplibre-gl|react-native-web|csv-parse)\//;
/** The camera library needs its native half, and imports only its types. */
const NATIVE_ONLY = 'react-native-nitro-image';

function bundleProblems(platform: string): string[] {
  const bundle = join(scratchFolder(), 'main.js');
  reactNative(
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  console.log(
    `${platform}: ${(statSync(`${bundle}.hbc`).size / 1e6).toFixed(1)} MB of bytecode`,
  );

  const map: { sections: { map: { sources: string[] } }[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  const sources = map.sections
    .flatMap(section => section.map.sources)
    .map(source => relative(inProject(), source));
  return [
    ...sources
      .filter(source => TOOLING.test(source))
      .map(source => `The ${platform} bundle holds ${source}.`),
    ...Object.keys(dependencies)
      .filter(name => name !== NATIVE_ONLY)
      .filter(
        name =>
          !sources.some(source => source.startsWith(`node_modules/${name}/`)),
      )
      .map(name => `The ${platform} bundle lacks ${name}.`),
  ];
}

runCheck(
  () => ['ios', 'android'].flatMap(bundleProblems),
  'Both bundles hold every library, and no tooling.',
);
