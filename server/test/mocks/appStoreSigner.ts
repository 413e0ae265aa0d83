import {webcrypto} from 'node:crypto';
import {
  AuthorityInfoAccessExtension,
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import type {AppStoreOptions} from '../../src/receiptVerifiers/appStoreVerifier.js';

const ALGORITHM = {name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256'};
const ASN1_NULL = new Uint8Array([5, 0]);
const CA_EXTENSION = new BasicConstraintsExtension(true);
const APPLE_INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const APPLE_LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

interface Signer {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

type Chain = [leaf: Signer, intermediate: Signer, root: Signer];

async function createSigner(
  subject: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const {publicKey, privateKey} = await webcrypto.subtle.generateKey(ALGORITHM, false, ['sign']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    signingKey: issuer?.privateKey ?? privateKey,
    publicKey,
    extensions,
  });
  return {certificate, privateKey};
}

/** A self-made chain with the structure and the marker extensions of Apple's. */
export async function createChain(ocspUrl?: string): Promise<Chain> {
  const ocspExtensions = ocspUrl ? [new AuthorityInfoAccessExtension({ocsp: ocspUrl})] : [];
  const root = await createSigner('CN=Root', [CA_EXTENSION]);
  const intermediate = await createSigner(
    'CN=Intermediate',
    [CA_EXTENSION, APPLE_INTERMEDIATE_EXTENSION, ...ocspExtensions],
    root,
  );
  return [
    await createSigner('CN=Leaf', [APPLE_LEAF_EXTENSION, ...ocspExtensions], intermediate),
    intermediate,
    root,
  ];
}

const trustedChain = await createChain();

export const APP_STORE_OPTIONS: AppStoreOptions = {
  bundleId: 'app.safelight',
  appAppleId: 1234567890,
  rootCertificate: Buffer.from(trustedChain[2].certificate.rawData),
  checksRevocation: false,
};

async function signJws(payload: object, chain: Chain): Promise<string> {
  const header = {alg: 'ES256', x5c: chain.map(({certificate}) => certificate.toString('base64'))};
  const content = [header, payload]
    .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  const signature = await webcrypto.subtle.sign(
    ALGORITHM,
    chain[0].privateKey,
    Buffer.from(content),
  );
  return `${content}.${Buffer.from(signature).toString('base64url')}`;
}

/** Signs production transaction 1001 for one credits_20 pack, with `overrides` applied. */
export function signTransaction(overrides: object = {}, chain = trustedChain): Promise<string> {
  const transaction = {
    transactionId: '1001',
    bundleId: APP_STORE_OPTIONS.bundleId,
    productId: 'credits_20',
    type: 'Consumable',
    quantity: 1,
    environment: 'Production',
    signedDate: Date.now(),
  };
  return signJws({...transaction, ...overrides}, chain);
}

export interface NotificationOptions {
  signedAt?: string;
  signedTransactionInfo?: string;
  environment?: 'Production' | 'Sandbox';
  chain?: Chain;
}

/** Signs a notification that is about transaction 1001 by default. */
export async function signNotification(
  notificationType: string,
  options: NotificationOptions = {},
): Promise<string> {
  const {signedAt = '2026-01-01', environment = 'Production', chain = trustedChain} = options;
  const data = {
    bundleId: APP_STORE_OPTIONS.bundleId,
    appAppleId: environment === 'Production' ? APP_STORE_OPTIONS.appAppleId : undefined,
    environment,
    signedTransactionInfo: options.signedTransactionInfo ?? (await signTransaction({environment})),
  };
  return signJws({notificationType, signedDate: Date.parse(signedAt), data}, chain);
}
