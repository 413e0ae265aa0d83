import {spawnSync} from 'node:child_process';
import {cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {checkBundledModules} from '../../scripts/checkNative/checkBundle';
import {checkGradleProject} from '../../scripts/checkNative/checkGradleProject';
import {checkXcodeProject} from '../../scripts/checkNative/checkXcodeProject';

describe('the project checks', () => {
  const repositoryDirectory = process.cwd();
  let copyDirectory: string;

  function removeText(filePath: string, text: string): void {
    writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(text, ''));
  }

  beforeEach(() => {
    copyDirectory = mkdtempSync(path.join(tmpdir(), 'safelight-projects-'));
    for (const sourcePath of [
      'android/app/build.gradle',
      'android/app/src',
      'ios/Safelight',
      'ios/Safelight.xcconfig',
      'ios/Safelight.xcodeproj',
      'src/assets/fonts',
    ]) {
      cpSync(sourcePath, path.join(copyDirectory, sourcePath), {recursive: true});
    }
    process.chdir(copyDirectory);
  });

  afterEach(() => {
    process.chdir(repositoryDirectory);
    rmSync(copyDirectory, {recursive: true});
  });

  it('report a Swift file that Xcode does not compile', () => {
    writeFileSync('ios/Safelight/Extra.swift', '');

    expect(checkXcodeProject()).toEqual(['PBXSourcesBuildPhase lacks ios/Safelight/Extra.swift']);
  });

  it('report a deleted font file that Xcode copies', () => {
    rmSync('src/assets/fonts/Inter-Medium.ttf');

    expect(checkXcodeProject()).toEqual(['src/assets/fonts/Inter-Medium.ttf does not exist']);
  });

  it('report a font that Info.plist does not list', () => {
    removeText('ios/Safelight/Info.plist', '<string>Ionicons.ttf</string>');

    expect(checkXcodeProject()).toEqual(['UIAppFonts lacks Ionicons.ttf']);
  });

  it('report a deleted iOS icon', () => {
    rmSync('ios/Safelight/Images.xcassets/AppIcon.appiconset/AppIcon.png');

    expect(checkXcodeProject()).toEqual([
      'ios/Safelight/Images.xcassets/AppIcon.appiconset/AppIcon.png does not exist',
    ]);
  });

  it('report a font that Gradle does not copy', () => {
    removeText('android/app/build.gradle', '"Inter-Medium.ttf",');

    expect(checkGradleProject()).toEqual(['the copyFonts task does not copy Inter-Medium.ttf']);
  });

  it('report a Kotlin file outside the source set', () => {
    writeFileSync('android/app/src/Extra.kt', 'package app.safelight');

    expect(checkGradleProject()).toEqual([
      'android/app/src/Extra.kt is not in android/app/src/main/java/app/safelight',
    ]);
  });

  it('report a deleted Android icon', () => {
    rmSync('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(checkGradleProject()).toEqual([
      'AndroidManifest.xml refers to the undefined resource @mipmap/ic_launcher',
    ]);
  });
});

describe('the bundle check', () => {
  it.each(['dev/FakeBilling.ts', 'node_modules/react-native-web/dist/index.js'])(
    'reports %s',
    modulePath => {
      expect(checkBundledModules([path.resolve('index.js'), path.resolve(modulePath)])).toEqual([
        `the bundle contains ${modulePath}`,
      ]);
    },
  );

  it('reports more than 2,700 modules', () => {
    expect(checkBundledModules(Array(2501).fill(path.resolve('index.js')))).toEqual([
      'module count 2501 exceeds 2500',
    ]);
  });
});

describe("Xcode's release settings check", () => {
  function getExitCode(variables: Record<string, string>): number | null {
    return spawnSync('ios/checkReleaseSettings.sh', {env: {CONFIGURATION: 'Release', ...variables}})
      .status;
  }

  it('accepts a Debug build without settings', () => {
    expect(getExitCode({CONFIGURATION: 'Debug'})).toBe(0);
  });

  it('accepts an https API URL without an ad tag URL', () => {
    expect(getExitCode({SAFELIGHT_API_URL: 'https://api.test'})).toBe(0);
  });

  it.each(['', 'https:', 'http://api.test'])('refuses the API URL "%s"', apiUrl => {
    expect(getExitCode({SAFELIGHT_API_URL: apiUrl})).toBe(1);
  });

  it('refuses an http ad tag URL', () => {
    expect(
      getExitCode({SAFELIGHT_API_URL: 'https://api.test', SAFELIGHT_AD_TAG_URL: 'http://ads.test'}),
    ).toBe(1);
  });
});
