import {randomUUID} from 'node:crypto';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import ejs from 'ejs';
import express, {Router, type ErrorRequestHandler, type Response} from 'express';
import {z} from 'zod';
import type {Dependencies} from '../dependencies.js';
import {convertToHttpError} from '../http/errorHandler.js';
import {parseInput} from '../http/parseInput.js';
import {createSignInLimit} from '../http/requestLimits.js';
import {createCodeService} from './codeService.js';
import {describeDeletionError, type PageError} from './deletionPageErrors.js';
import {codeRequestSchema, deletionRequestSchema} from './schemas.js';
import {deleteAccountByCode} from './service.js';

const TEMPLATE_PATH = fileURLToPath(new URL('../../pages/deleteAccount.ejs', import.meta.url));
const FONT_MODULES = {
  'inter-400': '@fontsource/inter/files/inter-latin-400-normal.woff2',
  'inter-600': '@fontsource/inter/files/inter-latin-600-normal.woff2',
  'space-grotesk-700': '@fontsource/space-grotesk/files/space-grotesk-latin-700-normal.woff2',
};

/** `action` is the value of the submit button. */
const formSchema = z
  .object({action: z.enum(['send_code', 'delete']), email: z.string()})
  .catch({action: 'send_code', email: ''});

interface PageState {
  step: 'email' | 'code' | 'deleted' | 'no_account';
  email: string;
  error?: PageError;
}

async function sendPage(response: Response, state: PageState): Promise<void> {
  const page = {...state, clientId: randomUUID()};
  response.send(await ejs.renderFile(TEMPLATE_PATH, {page}, {cache: true}));
}

/** Shows the form again with the cause, where the API's handler would send JSON. */
function createPageErrorHandler({logger}: Dependencies): ErrorRequestHandler {
  return async (error: Error, request, response, _next) => {
    const httpError = convertToHttpError(error);
    if (httpError.status >= 500) {
      logger.error({err: error}, 'account deletion page failed');
    }
    const {action, email} = formSchema.parse(request.body);
    // After a refused resend, the earlier code still works.
    const step = action === 'delete' || httpError.code === 'rate_limited' ? 'code' : 'email';
    response.status(httpError.status);
    await sendPage(response, {step, email, error: describeDeletionError(httpError)});
  };
}

/** The public page that Google Play requires. It uses forms, and no script. */
export function createDeletionPageRoutes(dependencies: Dependencies): Router {
  const codeService = createCodeService(dependencies, 'account_deletion');
  const router = Router();

  router.get('/', (_request, response) => sendPage(response, {step: 'email', email: ''}));

  router.post(
    '/',
    express.urlencoded(),
    createSignInLimit(dependencies),
    async (request, response) => {
      if (formSchema.parse(request.body).action === 'delete') {
        const submission = parseInput(deletionRequestSchema, request.body);
        const step = (await deleteAccountByCode(codeService, submission))
          ? 'deleted'
          : 'no_account';
        await sendPage(response, {step, email: submission.email});
      } else {
        const {email} = parseInput(codeRequestSchema, request.body, 'invalid_email');
        await codeService.sendCode(email);
        await sendPage(response, {step: 'code', email});
      }
    },
  );

  for (const [name, moduleName] of Object.entries(FONT_MODULES)) {
    const fontPath = createRequire(import.meta.url).resolve(moduleName);
    router.get(`/${name}.woff2`, (_request, response) =>
      response.sendFile(fontPath, {dotfiles: 'allow'}),
    );
  }

  router.use(createPageErrorHandler(dependencies));
  return router;
}
