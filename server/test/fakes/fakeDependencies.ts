import type {Logger} from 'pino';
import {FakeMailer} from '../../dev/fakeMailer.js';
import {createFakeReceiptVerifiers} from '../../dev/fakeReceiptVerifiers.js';
import type {Pool} from '../../src/db/pool.js';
import type {Dependencies, Settings} from '../../src/dependencies.js';
import {Metrics} from '../../src/metrics.js';
import {FakeImageModel} from './fakeImageModel.js';

/** The request limits are effectively disabled, because all local devices share 127.0.0.1. */
const LOCAL_SETTINGS: Settings = {
  hashSecret: 'local-hash-secret',
  trustedProxyCount: 0,
  sandboxDailyCreditLimit: 0,
  writesPerOwnerPerMinute: 1_000_000,
  writesPerIpPerMinute: 1_000_000,
  signInsPerDevicePerHour: 1_000_000,
  signInsPerIpPerHour: 1_000_000,
  sentResultRefundLimit: 6,
  refundedJobsPerOwnerPerDay: 60,
  jobsPerDay: null,
  jobDeadlineSeconds: 90,
  workerConcurrency: 10,
  shutdownTimeoutMs: 0,
};

export interface FakeDependencies extends Dependencies {
  imageModel: FakeImageModel;
  mailer: FakeMailer;
}

/** A real database, and a fake for every outside service. */
export function createFakeDependencies(pool: Pool, logger: Logger): FakeDependencies {
  return {
    pool,
    logger,
    metrics: new Metrics(pool),
    imageModel: new FakeImageModel(),
    mailer: new FakeMailer(),
    receiptVerifiers: createFakeReceiptVerifiers(),
    settings: LOCAL_SETTINGS,
  };
}
