import type {RequestListener} from 'node:http';
import {expect, it, onTestFinished} from 'vitest';
import {startHttpServer} from '../../src/http/httpServer.js';
import {createAppStoreVerifier} from '../../src/receiptVerifiers/appStoreVerifier.js';
import {createPlayStoreVerifier} from '../../src/receiptVerifiers/playStoreVerifier.js';
import type {PlayStoreVerifier} from '../../src/receiptVerifiers/receiptVerifier.js';
import {APP_STORE_OPTIONS, createChain, signTransaction} from '../mocks/appStoreSigner.js';
import {PLAY_STORE_OPTIONS} from '../mocks/playServer.js';

/** A DER-encoded OCSPResponse whose status is 3. */
const TRY_LATER_RESPONSE = Buffer.from('30030a0103', 'hex');
const TIMEOUT_ERROR = {
  status: 503,
  code: 'store_unavailable',
  message: 'the store did not answer within timeoutMs 100',
};

const ignoreRequest: RequestListener = () => {};

async function startService(handleRequest: RequestListener): Promise<string> {
  const server = await startHttpServer(handleRequest);
  onTestFinished(() => server.stop());
  return server.loopbackUrl;
}

async function verifyWithOcspResponder(
  handleRequest: RequestListener,
  timeoutMs?: number,
): Promise<unknown> {
  const chain = await createChain(await startService(handleRequest));
  const rootCertificate = Buffer.from(chain[2].certificate.rawData);
  const verifier = createAppStoreVerifier({
    ...APP_STORE_OPTIONS,
    rootCertificate,
    checksRevocation: true,
    timeoutMs,
  });
  return verifier.verifyReceipt(await signTransaction({}, chain));
}

it("reports store_unavailable when Apple's OCSP responder answers tryLater", async () => {
  const verification = verifyWithOcspResponder((_request, response) =>
    response.end(TRY_LATER_RESPONSE),
  );

  await expect(verification).rejects.toMatchObject({status: 503, code: 'store_unavailable'});
});

it("times out when Apple's OCSP responder hangs", async () => {
  await expect(verifyWithOcspResponder(ignoreRequest, 100)).rejects.toMatchObject(TIMEOUT_ERROR);
});

async function createHangingPlayVerifier(): Promise<PlayStoreVerifier> {
  const url = await startService(ignoreRequest);
  return createPlayStoreVerifier({...PLAY_STORE_OPTIONS, timeoutMs: 100}, (_input, init) =>
    fetch(url, init),
  );
}

it("times out when Google's token service hangs", async () => {
  const verifier = await createHangingPlayVerifier();

  await expect(verifier.verifyReceipt('token')).rejects.toMatchObject(TIMEOUT_ERROR);
});

it("ends an acknowledgement when Google's token service hangs", async () => {
  const verifier = await createHangingPlayVerifier();

  await expect(verifier.acknowledgePurchase('token')).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

it("ends a refund poll when Google's token service hangs", async () => {
  const verifier = await createHangingPlayVerifier();

  await expect(verifier.listRefunds()).rejects.toMatchObject({code: 'store_unavailable'});
});
