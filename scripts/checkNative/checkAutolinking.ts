import {readdirSync} from 'node:fs';
import {z} from 'zod';
import packageJson from '../../package.json';
import {runReactNativeCli} from './support';

const PLATFORMS = ['ios', 'android'];

const configSchema = z.object({
  dependencies: z.record(z.string(), z.object({platforms: z.record(z.string(), z.unknown())})),
});

function hasNativeCode(packageName: string): boolean {
  return readdirSync(`node_modules/${packageName}`).some(name => name.endsWith('.podspec'));
}

export function checkAutolinking(): string[] {
  const {dependencies} = configSchema.parse(JSON.parse(runReactNativeCli(['config'])));
  return Object.keys(packageJson.dependencies)
    .filter(packageName => packageName !== 'react-native' && hasNativeCode(packageName))
    .flatMap(packageName =>
      PLATFORMS.filter(platform => !dependencies[packageName]?.platforms[platform]).map(
        platform => `${packageName} is not linked on ${platform}`,
      ),
    );
}
