import {existsSync} from 'node:fs';
import path from 'node:path';
import {FONT_DIRECTORY, FONT_FILE_NAMES, listMatches, listPaths, readText} from './support';

const SOURCE_SET = 'android/app/src/main';

function checkFonts(): string[] {
  const buildScript = readText('android/app/build.gradle');
  return FONT_FILE_NAMES.filter(
    fileName =>
      !buildScript.includes(`"${fileName}"`) || !existsSync(`${FONT_DIRECTORY}/${fileName}`),
  ).map(fileName => `the copyFonts task does not copy ${fileName}`);
}

function checkSourceLocations(): string[] {
  return listPaths('android/app/src', /\.kt$/).flatMap(filePath => {
    const packageName = readText(filePath).match(/^package (\S+)/)?.[1] ?? '';
    const expectedDirectory = path.join(SOURCE_SET, 'java', ...packageName.split('.'));
    return path.dirname(filePath) === expectedDirectory
      ? []
      : [`${filePath} is not in ${expectedDirectory}`];
  });
}

function checkManifestClasses(): string[] {
  return listMatches(readText(`${SOURCE_SET}/AndroidManifest.xml`), /(?<=android:name="\.)\w+/g)
    .filter(className => !existsSync(`${SOURCE_SET}/java/app/safelight/${className}.kt`))
    .map(className => `the manifest's class ${className} has no source file`);
}

/** Returns the resources that a file under res/ defines, in the form `@type/name`. */
function listDefinedResources(filePath: string): string[] {
  const [directoryType] = path.basename(path.dirname(filePath)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(filePath).name}`];
  }
  const elements = readText(filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...elements].map(([, type, name]) => `@${type}/${name}`);
}

function checkResourceReferences(): string[] {
  const resources = listPaths(`${SOURCE_SET}/res`, /\.\w+$/).flatMap(listDefinedResources);
  return listPaths(SOURCE_SET, /\.xml$/).flatMap(filePath =>
    listMatches(readText(filePath), /@\w+\/\w+/g)
      .filter(reference => !resources.includes(reference))
      .map(reference => `${path.basename(filePath)} refers to the undefined resource ${reference}`),
  );
}

export function checkGradleProject(): string[] {
  return [
    ...checkFonts(),
    ...checkSourceLocations(),
    ...checkManifestClasses(),
    ...checkResourceReferences(),
  ];
}
