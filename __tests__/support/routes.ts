// The `FakeServer` routes that several files name.
export const BALANCE_ROUTE = 'GET /credits';
export const PURCHASE_ROUTE = 'POST /credits/purchase';
export const CREATE_ROUTE = 'POST /ai/jobs';
export const POLL_ROUTE = 'GET /ai/jobs/:id';
export const CANCEL_ROUTE = 'POST /ai/jobs/:id/cancel';
export const DOWNLOAD_ROUTE = 'GET /ai/jobs/:id/result';
export const CONFIRM_ROUTE = 'DELETE /ai/jobs/:id/result';
