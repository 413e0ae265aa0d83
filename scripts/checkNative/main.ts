// Checks what can be checked of the phone builds without Xcode or the Android SDK.
// Paths are relative to the repository root, where npm runs the script.

import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {checkAutolinking} from './checkAutolinking';
import {checkBundle} from './checkBundle';
import {checkCodegen} from './checkCodegen';
import {checkGradleProject} from './checkGradleProject';
import {checkXcodeProject} from './checkXcodeProject';

function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}

const {values: options} = parseArgs({options: {'skip-bundles': {type: 'boolean'}}});
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'safelight-native-'));

try {
  reportProblems('Xcode project', checkXcodeProject());
  reportProblems('Gradle project', checkGradleProject());
  reportProblems('Autolinking', checkAutolinking());
  reportProblems('Codegen', checkCodegen(outputDirectory));
  if (!options['skip-bundles']) {
    reportProblems('iOS release bundle', checkBundle('ios', outputDirectory));
    reportProblems('Android release bundle', checkBundle('android', outputDirectory));
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
