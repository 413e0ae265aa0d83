export const VITE_CONFIG_FILE = 'dev/preview/vite.config.mts';

export default async function buildPreview(): Promise<void> {
  const {build} = await import('vite');
  await build({configFile: VITE_CONFIG_FILE, logLevel: 'error'});
}
