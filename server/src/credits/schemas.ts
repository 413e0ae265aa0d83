import {z} from 'zod';
import {editIdSchema} from '../aiEdits/schemas.js';
import {packIdSchema} from '../purchases/schemas.js';

export const balanceSchema = z.object({balance: z.int()}).meta({id: 'Balance'});

export type Balance = z.infer<typeof balanceSchema>;

const ledgerEntrySchema = z
  .object({
    entryId: z.string(),
    delta: z.int(),
    reason: z.enum(['purchase', 'spend', 'refund']).meta({
      description: 'A refund is positive for a job and negative for a purchase.',
    }),
    editId: z.union([editIdSchema, z.null()]),
    packId: z.union([packIdSchema, z.null()]),
    createdAt: z.date(),
  })
  .meta({id: 'LedgerEntry'});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerPageSchema = z
  .object({entries: z.array(ledgerEntrySchema), nextCursor: z.string().nullable()})
  .meta({id: 'LedgerPage'});

export type LedgerPage = z.infer<typeof ledgerPageSchema>;

export const ledgerQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,18}$/, 'must be the nextCursor of the previous page')
    .optional()
    .meta({description: 'Absent or empty for the first page.'}),
});
