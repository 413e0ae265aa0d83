import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {describeJsonResponse} from '../http/openapi.js';
import {aiEditListSchema} from './schemas.js';

export const aiEditOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/ai/edits',
    operationId: 'listAiEdits',
    summary: 'List the AI edits and their costs',
    responses: {200: describeJsonResponse('The edits and their processor.', aiEditListSchema)},
  },
];
