/** Whether everything that the iOS project names is there. */
import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import { z } from 'zod';
import { CATALOG_FILE } from '../../src/constants/catalog';
import { typeScale } from '../../src/theme';
import { inProject } from '../lib/paths';
import { pathsUnder, readProjectFile, readXml } from './files';

const APP = 'ios/Lakeside';
/** Its own pod puts it in the bundle. */
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const xcodeObject = z
  .object({
    isa: z.string(),
    files: z.array(z.string()),
    fileRef: z.string(),
    path: z.string(),
  })
  .partial();

function bundledResources(): string[] {
  const project = parseXcodeProject(
    readProjectFile(`${APP}.xcodeproj/project.pbxproj`),
  );
  const objects = z.record(z.string(), xcodeObject).parse(project.objects);
  return Object.values(objects)
    .flatMap(({ isa, files = [] }) =>
      isa === 'PBXResourcesBuildPhase' ? files : [],
    )
    .map(id => join('ios', objects[objects[id]?.fileRef ?? id]?.path ?? id));
}

function pictures(): string[] {
  const sets = pathsUnder(`${APP}/Images.xcassets`).filter(path =>
    path.endsWith('set/Contents.json'),
  );
  const contents = z.object({
    images: z.array(z.object({ filename: z.string() })),
  });
  const onLaunch = readXml(`${APP}/LaunchScreen.storyboard`).matchAll(
    / image="(\w+)"/g,
  );
  return [
    ...sets.flatMap(set =>
      contents
        .parse(JSON.parse(readProjectFile(set)))
        .images.map(({ filename }) => join(dirname(set), filename)),
    ),
    ...[...onLaunch].map(
      ([, name]) => `${APP}/Images.xcassets/${name}.imageset`,
    ),
  ];
}

export function iosProblems(): string[] {
  parsePlist(readXml(`${APP}/PrivacyInfo.xcprivacy`));
  const info = z
    .object({
      UIAppFonts: z.array(z.string()),
      NSCameraUsageDescription: z.string().min(1),
      NSLocationWhenInUseUsageDescription: z.string().min(1),
      // The permissions library warns without it whenever it checks precision.
      NSLocationTemporaryUsageDescriptionDictionary: z.record(
        z.string(),
        z.string().min(1),
      ),
    })
    .parse(parsePlist(readXml(`${APP}/Info.plist`)));
  const resources = [...bundledResources(), ICON_FONT];
  const fonts = Object.values(typeScale).map(
    ({ fontFamily }) => `${fontFamily}.ttf`,
  );

  return [
    ...[...resources, ...pictures()]
      .filter(path => !existsSync(inProject(path)))
      .map(path => `The iOS project names ${path}, which does not exist.`),
    ...[...info.UIAppFonts, CATALOG_FILE, 'PrivacyInfo.xcprivacy']
      .filter(name => !resources.some(path => basename(path) === name))
      .map(name => `${name} is not a resource of the Xcode project.`),
    ...[...new Set(fonts), basename(ICON_FONT)]
      .filter(font => !info.UIAppFonts.includes(font))
      .map(font => `Info.plist does not list ${font} under UIAppFonts.`),
  ];
}
