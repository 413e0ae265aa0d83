import {execFileSync} from 'node:child_process';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {FONT_FAMILIES} from '../../src/theme/typography';

export const FONT_DIRECTORY = 'src/assets/fonts';
export const FONT_FILE_NAMES = Object.values(FONT_FAMILIES).map(family => `${family}.ttf`);

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Returns the paths under `directory`, at any depth, that match `pathPattern`. */
export function listPaths(directory: string, pathPattern: RegExp): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pathPattern.test(filePath));
}

/** `pattern` has the global flag. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

/** Returns the command's standard output. Throws an error with its standard error on failure. */
export function runReactNativeCli(args: string[]): string {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
