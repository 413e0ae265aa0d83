import {createErrorResponse, type FakeServer} from './FakeServer';
import {BALANCE_ROUTE, PURCHASE_ROUTE} from './routes';

export const SIGN_IN_CODE = '482917';
export const BUYER_ID = '0b7e4c1a-5d2f-4e8b-9a36-c1f0d2e3a4b5';

/**
 * Installs the purchase and account routes on `server`, for one device and one account.
 * `server.balance` is the device's balance.
 */
export class FakeAccountApi {
  accountBalance = 0;
  isDeviceMerged = false;
  private isAccountDeleted = false;
  readonly codeRecipients: string[] = [];
  private readonly creditedReceipts = new Set<string>();
  private readonly server: FakeServer;

  constructor(server: FakeServer) {
    this.server = server;
    server.setRoute(BALANCE_ROUTE, request => this.getBalance(request));
    server.setRoute(PURCHASE_ROUTE, request => this.creditPurchase(request));
    server.setRoute('POST /auth/code', async request => {
      this.codeRecipients.push((await request.json()).email);
    });
    server.setRoute('POST /auth/verify', async request =>
      (await request.json()).code === SIGN_IN_CODE
        ? {token: 'token-1', userId: 'user-1'}
        : createErrorResponse(400, 'invalid_code'),
    );
    server.setRoute('POST /auth/merge', request => {
      this.accountBalance += server.balance;
      server.balance = 0;
      this.isDeviceMerged = true;
      return this.getBalance(request);
    });
    server.setRoute('GET /account', () =>
      this.isAccountDeleted
        ? createErrorResponse(404, 'account_not_found')
        : {userId: 'user-1', email: 'you@example.com'},
    );
    server.setRoute('DELETE /account', () => this.deleteAccount());
    server.setRoute('DELETE /auth/session', () => {});
    server.setRoute('POST /credits/buyers', () => {});
    server.setRoute('GET /support-id', () => ({supportId: '3F2A-91BC-77D0'}));
  }

  private deleteAccount(): Response | undefined {
    if (this.isAccountDeleted) {
      return createErrorResponse(401, 'invalid_token');
    }
    this.isAccountDeleted = true;
    return undefined;
  }

  private getBalance(request: Request): {balance: number} {
    const isSignedIn = request.headers.has('Authorization');
    return {balance: isSignedIn ? this.accountBalance : this.server.balance};
  }

  private async creditPurchase(request: Request): Promise<{balance: number}> {
    const {packId, receipt} = await request.json();
    const creditCount = this.creditedReceipts.has(receipt)
      ? 0
      : Number(packId.replace('credits_', ''));
    this.creditedReceipts.add(receipt);
    if (request.headers.has('Authorization')) {
      this.accountBalance += creditCount;
    } else {
      this.server.balance += creditCount;
    }
    return this.getBalance(request);
  }
}
