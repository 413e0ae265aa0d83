import {expect, test as baseTest} from '@playwright/test';
import {AppDriver} from './AppDriver';
import {DevServer} from './DevServer';
import {EditorDriver} from './EditorDriver';
import {startApiServer, startPreviewServer} from './startServers';

/** Chromium logs this about its own compositing of any WebGL canvas on a machine with no GPU. */
const SOFTWARE_RENDERER_NOTE = /GL Driver Message .* GPU stall due to ReadPixels/;

interface TestFixtures {
  /** Set by a test that makes a request fail, which the browser itself reports in the console. */
  allowsFailedRequests: boolean;
  /** The look card through which `app.openEditor` goes by default. Undefined for Free tools. */
  aestheticName: string | undefined;
  /** A fresh install, launched. The test fails on any console error or warning. */
  app: AppDriver;
  editor: EditorDriver;
  server: DevServer;
}

export const test = baseTest.extend<TestFixtures, {previewUrl: string}>({
  aestheticName: [undefined, {option: true}],
  allowsFailedRequests: [false, {option: true}],

  // Each worker has its own server and database, so queued model outcomes reach the right test.
  previewUrl: [
    async ({playwright: _playwright}, provide) => {
      const apiServer = await startApiServer();
      const previewServer = await startPreviewServer(apiServer.url);
      await provide(previewServer.url);
      await previewServer.stop();
      await apiServer.stop();
    },
    {scope: 'worker'},
  ],

  baseURL: ({previewUrl}, provide) => provide(previewUrl),

  server: [
    async ({request}, provide) => {
      const server = new DevServer(request);
      await server.resetModel();
      await provide(server);
    },
    {auto: true},
  ],

  editor: ({app}, provide) => provide(new EditorDriver(app)),

  app: async ({page, aestheticName, allowsFailedRequests}, provide) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', error => consoleProblems.push(error.stack ?? error.message));
    page.on('console', message => {
      const isAllowed =
        SOFTWARE_RENDERER_NOTE.test(message.text()) ||
        (allowsFailedRequests && message.text().startsWith('Failed to load resource'));
      if (['error', 'warning'].includes(message.type()) && !isAllowed) {
        consoleProblems.push(message.text());
      }
    });
    const app = new AppDriver(page, aestheticName);
    await app.launch();
    await provide(app);
    expect(consoleProblems).toEqual([]);
  },
});

export {expect};
