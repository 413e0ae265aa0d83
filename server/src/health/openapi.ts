import type {RouteConfig} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';
import {describeErrors, describeJsonResponse} from '../http/openapi.js';

export const healthOperations: RouteConfig[] = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    responses: {
      200: describeJsonResponse('The database answers.', z.object({status: z.literal('ok')})),
      503: describeErrors('database_unavailable'),
    },
  },
];
