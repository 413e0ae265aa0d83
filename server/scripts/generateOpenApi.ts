import {writeFile} from 'node:fs/promises';
import {OpenApiGeneratorV31, OpenAPIRegistry} from '@asteasolutions/zod-to-openapi';
import {accountOperations} from '../src/accounts/openapi.js';
import {aiEditOperations} from '../src/aiEdits/openapi.js';
import {aiJobOperations} from '../src/aiJobs/openapi.js';
import {creditOperations} from '../src/credits/openapi.js';
import {healthOperations} from '../src/health/openapi.js';
import {describeErrors} from '../src/http/openapi.js';
import {purchaseOperations} from '../src/purchases/openapi.js';

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'sessionToken', {type: 'http', scheme: 'bearer'});
registry.registerComponent('securitySchemes', 'deviceId', {
  type: 'apiKey',
  in: 'header',
  name: 'X-Device-Id',
  description: 'A random UUID that the app creates on first launch.',
});

const operations = [
  ...healthOperations,
  ...aiEditOperations,
  ...aiJobOperations,
  ...creditOperations,
  ...purchaseOperations,
  ...accountOperations,
];
const commonErrors = describeErrors('invalid_request', 'internal_error');
for (const operation of operations) {
  registry.registerPath({...operation, responses: {...operation.responses, default: commonErrors}});
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
  openapi: '3.1.0',
  info: {title: 'Safelight API', version: '2.0.0'},
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
