import {z} from 'zod';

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

export const appStoreNotificationSchema = z.object({signedPayload: z.string().min(1)});
