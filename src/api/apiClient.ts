import createClient from 'openapi-fetch';
import type {AiEditChoice} from '../catalog/aiEdits';
import type {Purchase} from '../services/Billing';
import {DeviceError} from '../services/DeviceError';
import type {Services} from '../services/Services';
import {NetworkError} from './errors';
import {executeRequest} from './executeRequest';
import type {components, paths} from './schema';

type Schemas = components['schemas'];
export type AiJob = Schemas['AiJob'];
export type LedgerEntry = Schemas['LedgerEntry'];
export type ReportReason = Schemas['ReportReason'];

const TRANSFER_TIMEOUT_MS = 60_000;

interface JobRequest {
  jobId: string;
  edit: AiEditChoice;
  /** The cost that the user saw. The server refuses any other. */
  expectedCost: number;
  /** The JPEG to upload. */
  inputPath: string;
}

/** Every method rejects with an ApiError or a NetworkError, unless its comment names another error. */
export interface ApiClient {
  listAiEdits(): Promise<Schemas['AiEditList']>;
  createJob(request: JobRequest, signal: AbortSignal): Promise<AiJob>;
  getJob(jobId: string, signal?: AbortSignal): Promise<AiJob>;
  /** Also discards and refunds a result that was never requested. */
  cancelJob(jobId: string): Promise<AiJob>;
  /** Resolves with the HTTP status code. Also rejects with the DeviceError `storage_full`. */
  downloadJobResult(resultUrl: string, path: string): Promise<number>;
  /** Makes the charge final, and deletes the server's copy. */
  confirmJobResult(jobId: string): Promise<void>;
  reportJob(jobId: string, reason: ReportReason): Promise<void>;
  getBalance(): Promise<Schemas['Balance']>;
  listLedgerEntries(cursor: string | undefined): Promise<Schemas['LedgerPage']>;
  /** Assigns `buyerId` to the device. */
  registerBuyer(buyerId: string): Promise<void>;
  submitPurchase(
    purchase: Purchase & {packId: Schemas['PackId']},
  ): Promise<Schemas['PurchaseResponse']>;
  requestSignInCode(email: string): Promise<void>;
  verifySignInCode(email: string, code: string): Promise<Schemas['Session']>;
  mergeDeviceLedger(buyerId: string | undefined): Promise<Schemas['Balance']>;
  /** Takes the token, because the app has already removed it from the credentials. */
  deleteSession(token: string): Promise<void>;
  getSupportId(): Promise<Schemas['SupportId']>;
  getAccount(): Promise<Schemas['Account']>;
  deleteAccount(): Promise<void>;
}

interface Credentials {
  getHeaders(): Record<string, string>;
  /** Called when the server rejects the token that `getHeaders` currently returns. */
  onInvalidToken(): void;
}

export function createApiClient(services: Services, credentials: Credentials): ApiClient {
  const {apiBaseUrl, fileStorage, sendRequest} = services;
  const http = createClient<paths>({baseUrl: apiBaseUrl, fetch: sendRequest});
  http.use({
    onRequest({request}) {
      for (const [name, value] of Object.entries(credentials.getHeaders())) {
        request.headers.set(name, request.headers.get(name) ?? value);
      }
    },
    async onResponse({request, response}) {
      const isCurrentToken =
        request.headers.get('Authorization') === credentials.getHeaders().Authorization;
      // A proxy or a captive portal can also answer 401, and that must not end the session.
      if (response.status === 401 && isCurrentToken) {
        if ((await response.clone().text()).includes('"invalid_token"')) {
          credentials.onInvalidToken();
        }
      }
    },
  });

  return {
    listAiEdits: () => executeRequest(signal => http.GET('/ai/edits', {signal})),

    async createJob({jobId, edit: {editId, variantId}, expectedCost, inputPath}, cancelSignal) {
      const form = new FormData();
      form.append('editId', editId);
      if (variantId) {
        form.append('variantId', variantId);
      }
      form.append('expectedCost', String(expectedCost));
      form.append('image', (await fileStorage.createUploadPart(inputPath)) as Blob);
      const request = {
        params: {header: {'Idempotency-Key': jobId}},
        // The generated type of a file field is `string`. The serializer sends the file itself.
        body: {editId, image: inputPath},
        bodySerializer: () => form,
      };
      return executeRequest(signal => http.POST('/ai/jobs', {...request, signal}), {
        timeoutMs: TRANSFER_TIMEOUT_MS,
        signal: cancelSignal,
      });
    },
    getJob: (id, cancelSignal) =>
      executeRequest(signal => http.GET('/ai/jobs/{id}', {params: {path: {id}}, signal}), {
        signal: cancelSignal,
      }),
    cancelJob: id =>
      executeRequest(signal =>
        http.POST('/ai/jobs/{id}/cancel', {
          params: {path: {id}},
          body: {discardResult: true},
          signal,
        }),
      ),
    downloadJobResult: (resultUrl, path) =>
      fileStorage
        .downloadFile({
          url: `${apiBaseUrl}${resultUrl}`,
          headers: credentials.getHeaders(),
          path,
          timeoutMs: TRANSFER_TIMEOUT_MS,
        })
        .catch(error => {
          throw error instanceof DeviceError
            ? error
            : new NetworkError('unreachable', String(error));
        }),
    confirmJobResult: id =>
      executeRequest(signal => http.DELETE('/ai/jobs/{id}/result', {params: {path: {id}}, signal})),
    reportJob: (id, reason) =>
      executeRequest(signal =>
        http.POST('/ai/jobs/{id}/report', {params: {path: {id}}, body: {reason}, signal}),
      ),

    getBalance: () => executeRequest(signal => http.GET('/credits', {signal})),
    listLedgerEntries: cursor =>
      executeRequest(signal => http.GET('/credits/entries', {params: {query: {cursor}}, signal})),
    registerBuyer: buyerId =>
      executeRequest(signal => http.POST('/credits/buyers', {body: {buyerId}, signal})),
    submitPurchase: ({store, packId, receipt}) =>
      executeRequest(signal =>
        http.POST('/credits/purchase', {body: {store, packId, receipt}, signal}),
      ),

    requestSignInCode: email =>
      executeRequest(signal => http.POST('/auth/code', {body: {email}, signal})),
    verifySignInCode: (email, code) =>
      executeRequest(signal => http.POST('/auth/verify', {body: {email, code}, signal})),
    mergeDeviceLedger: buyerId =>
      executeRequest(signal => http.POST('/auth/merge', {body: {buyerId}, signal})),
    deleteSession: token =>
      executeRequest(signal =>
        http.DELETE('/auth/session', {headers: {Authorization: `Bearer ${token}`}, signal}),
      ),
    getSupportId: () => executeRequest(signal => http.GET('/support-id', {signal})),
    getAccount: () => executeRequest(signal => http.GET('/account', {signal})),
    deleteAccount: () => executeRequest(signal => http.DELETE('/account', {signal})),
  };
}
