import {execFileSync} from 'node:child_process';
import {statSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {readText, runReactNativeCli} from './support';

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;

const FORBIDDEN_DIRECTORIES = [
  'dev',
  'node_modules/react-native-web',
  'node_modules/canvaskit-wasm',
];

/** Metro has no tree shaking, so this limit catches an import that adds a whole library. */
const MAX_MODULE_COUNT = 2500;

const sourceMapSchema = z.object({sources: z.array(z.string())});

/** `modulePaths` are the absolute paths in a bundle's source map. */
export function checkBundledModules(modulePaths: string[]): string[] {
  if (!modulePaths.includes(path.resolve('index.js'))) {
    return ['the source map does not list index.js'];
  }
  const problems = modulePaths
    .filter(modulePath =>
      FORBIDDEN_DIRECTORIES.some(directory =>
        modulePath.startsWith(path.resolve(directory) + path.sep),
      ),
    )
    .map(modulePath => `the bundle contains ${path.relative('.', modulePath)}`);
  if (modulePaths.length > MAX_MODULE_COUNT) {
    problems.push(`module count ${modulePaths.length} exceeds ${MAX_MODULE_COUNT}`);
  }
  return problems;
}

/** Builds the release bundle, compiles it to Hermes bytecode, and prints its size. */
export function checkBundle(platform: 'ios' | 'android', outputDirectory: string): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  const {sources} = sourceMapSchema.parse(JSON.parse(readText(`${bundlePath}.map`)));
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 1e6).toFixed(2);
  console.log(`INFO ${platform}: ${sources.length} modules, ${megabytes} MB of bytecode`);
  return checkBundledModules(sources);
}
