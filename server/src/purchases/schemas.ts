import {z} from 'zod';
import {uuidSchema} from '../http/schemas.js';

export const packIdSchema = z
  .enum(['credits_20', 'credits_60', 'credits_150'])
  .meta({id: 'PackId'});

export type PackId = z.infer<typeof packIdSchema>;

const storeSchema = z.enum(['app_store', 'play_store']).meta({id: 'Store'});

export type Store = z.infer<typeof storeSchema>;

export const purchaseRequestSchema = z.object({
  store: storeSchema,
  packId: packIdSchema,
  receipt: z
    .string()
    .trim()
    .min(1)
    .max(20_000)
    .meta({description: "StoreKit's signed transaction (JWS) or Play's purchase token."}),
});

export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;

export const purchaseResponseSchema = z
  .object({
    balance: z.int().meta({description: "The caller's balance."}),
    isForOtherOwner: z
      .literal(true)
      .optional()
      .meta({description: 'Present when the credits went to an owner other than the caller.'}),
  })
  .meta({id: 'PurchaseResponse'});

export type PurchaseResponse = z.infer<typeof purchaseResponseSchema>;

export const buyerRequestSchema = z.object({
  buyerId: uuidSchema.meta({
    description: 'A random UUID that the device passes to the store with each purchase.',
  }),
});

export const appStoreNotificationSchema = z.object({signedPayload: z.string().min(1)});
