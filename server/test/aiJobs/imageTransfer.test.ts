import {once} from 'node:events';
import {get, type IncomingMessage} from 'node:http';
import express from 'express';
import {expect, it, onTestFinished} from 'vitest';
import {sendJpeg} from '../../src/aiJobs/imageTransfer.js';
import {startHttpServer} from '../../src/http/httpServer.js';

/** Larger than the socket buffers, so the response cannot finish unless the client reads it. */
const LARGE_BODY = Buffer.alloc(24_000_000);

interface Download {
  /** Its body is unread. */
  response: IncomingMessage;
  /** The return value of `sendJpeg`. */
  isSent: Promise<boolean> | undefined;
}

async function startDownload(headers: Record<string, string> = {}): Promise<Download> {
  let isSent: Promise<boolean> | undefined;
  const server = await startHttpServer(
    express().get('/', (_request, response) => {
      isSent = sendJpeg(response, LARGE_BODY);
    }),
  );
  onTestFinished(() => server.stop());
  const request = get(server.loopbackUrl, {headers});
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return {response, isSent};
}

it('resolves to true when the client reads the whole body', async () => {
  const {response, isSent} = await startDownload();

  response.resume();

  expect(await isSent).toBe(true);
});

it('resolves to false when the client resets the connection', async () => {
  const {response, isSent} = await startDownload();

  response.socket.resetAndDestroy();

  expect(await isSent).toBe(false);
});

it('resolves to false when a write fails after the client sent FIN', async () => {
  const {response, isSent} = await startDownload();

  response.socket.end(() => response.destroy());

  expect(await isSent).toBe(false);
});

it('resolves to false for a 304 response, which has no body', async () => {
  const {isSent} = await startDownload({'If-None-Match': '*'});

  expect(await isSent).toBe(false);
});
