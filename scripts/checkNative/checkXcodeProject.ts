import {existsSync} from 'node:fs';
import path from 'node:path';
import {parse, parseOpenStep} from 'plist';
import {z} from 'zod';
import {version} from '../../package.json';
import {FONT_DIRECTORY, FONT_FILE_NAMES, listMatches, listPaths, readText} from './support';

const SOURCE_DIRECTORY = 'ios/Safelight';
const ASSET_CATALOG = `${SOURCE_DIRECTORY}/Images.xcassets`;

/** Its pod copies the file into the app, and Info.plist must still list it. */
const ICON_FONT_FILE_NAME = 'Ionicons.ttf';

const projectSchema = z.object({
  objects: z.record(
    z.string(),
    z.object({
      isa: z.string(),
      files: z.array(z.string()).default([]),
      fileRef: z.string().default(''),
      path: z.string().default(''),
    }),
  ),
});
const infoPlistSchema = z.object({UIAppFonts: z.array(z.string())});
const assetSchema = z.object({images: z.array(z.object({filename: z.string()})).default([])});

/** Compares a build phase with `expectedPaths`. The project's file paths are relative to ios/. */
function checkBuildPhase(phaseType: string, expectedPaths: string[]): string[] {
  const projectText = readText('ios/Safelight.xcodeproj/project.pbxproj');
  const {objects} = projectSchema.parse(parseOpenStep(projectText));
  const phasePaths = Object.values(objects)
    .filter(({isa}) => isa === phaseType)
    .flatMap(({files}) => files)
    .flatMap(buildFileId => objects[buildFileId] ?? [])
    .flatMap(({fileRef}) => objects[fileRef] ?? [])
    .map(fileReference => path.join('ios', fileReference.path));
  return [
    ...expectedPaths
      .filter(filePath => !phasePaths.includes(filePath))
      .map(filePath => `${phaseType} lacks ${filePath}`),
    ...checkPathsExist(phasePaths),
  ];
}

function checkPathsExist(filePaths: string[]): string[] {
  return filePaths
    .filter(filePath => !existsSync(filePath))
    .map(filePath => `${filePath} does not exist`);
}

function checkAssetCatalog(): string[] {
  const storyboard = readText(`${SOURCE_DIRECTORY}/LaunchScreen.storyboard`);
  const assetDirectories = [
    'AppIcon.appiconset',
    ...listMatches(storyboard, /(?<=<image name=")\w+/g).map(name => `${name}.imageset`),
    ...listMatches(storyboard, /(?<=<namedColor name=")\w+/g).map(name => `${name}.colorset`),
  ].map(name => path.join(ASSET_CATALOG, name));
  const imagePaths = listPaths(ASSET_CATALOG, /Contents\.json$/).flatMap(contentsPath =>
    assetSchema
      .parse(JSON.parse(readText(contentsPath)))
      .images.map(({filename}) => path.join(path.dirname(contentsPath), filename)),
  );
  return checkPathsExist([...assetDirectories, ...imagePaths]);
}

function checkFontRegistration(): string[] {
  const {UIAppFonts} = infoPlistSchema.parse(parse(readText(`${SOURCE_DIRECTORY}/Info.plist`)));
  return [...FONT_FILE_NAMES, ICON_FONT_FILE_NAME]
    .filter(fileName => !UIAppFonts.includes(fileName))
    .map(fileName => `UIAppFonts lacks ${fileName}`);
}

function checkVersion(): string[] {
  const marketingVersion =
    readText('ios/Safelight.xcconfig').match(/MARKETING_VERSION = (\S+)/)?.[1];
  return marketingVersion === version
    ? []
    : [`MARKETING_VERSION ${marketingVersion} differs from version ${version} in package.json`];
}

export function checkXcodeProject(): string[] {
  return [
    ...checkBuildPhase('PBXSourcesBuildPhase', listPaths(SOURCE_DIRECTORY, /\.(swift|mm?)$/)),
    ...checkBuildPhase('PBXResourcesBuildPhase', [
      ...listPaths(SOURCE_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/),
      ...FONT_FILE_NAMES.map(fileName => path.join(FONT_DIRECTORY, fileName)),
    ]),
    ...checkAssetCatalog(),
    ...checkFontRegistration(),
    ...checkVersion(),
  ];
}
