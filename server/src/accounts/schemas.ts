import {domainToASCII} from 'node:url';
import {z} from 'zod';
import {uuidSchema} from '../http/schemas.js';

/** Folds full-width characters and drops the invisible ones that come with pasted text. */
const normalizedTextSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/\p{Format}/gu, ''))
  .trim();

/** As a browser's email field does, converts a domain such as `пример.рф` to Punycode. */
function encodeDomain(email: string): string {
  return email.replace(/(?<=@)[^@]*\P{ASCII}[^@]*$/u, domain => domainToASCII(domain) || domain);
}

export const emailSchema = normalizedTextSchema
  .toLowerCase()
  .max(254, {abort: true})
  .overwrite(encodeDomain)
  .check(
    z.email({pattern: z.regexes.html5Email, error: 'must be an address such as name@example.com'}),
  );

const codeSchema = normalizedTextSchema
  .overwrite(code => code.replace(/[\s\p{Dash}]/gu, ''))
  .meta({description: 'Six digits. Spaces and dashes are ignored.'});

export const codeRequestSchema = z.object({email: emailSchema});

export const verifyRequestSchema = z.object({email: emailSchema, code: codeSchema});

export const deletionRequestSchema = verifyRequestSchema.extend({clientId: uuidSchema});

export const mergeRequestSchema = z.object({
  buyerId: uuidSchema
    .optional()
    .meta({description: "The device's buyer id, in case its registration did not arrive."}),
});

export const supportIdSchema = z.object({supportId: z.string()}).meta({id: 'SupportId'});

export const sessionSchema = z
  .object({token: z.string(), userId: uuidSchema})
  .meta({id: 'Session'});

export type Session = z.infer<typeof sessionSchema>;

export const accountSchema = z
  .object({userId: uuidSchema, email: z.string()})
  .meta({id: 'Account'});

export type Account = z.infer<typeof accountSchema>;
