import {z} from '@hono/zod-openapi';
import {timezoneSchema, userSchema} from '../users/schemas.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email())
  .describe('Surrounding whitespace and letter case are ignored.');

export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Expected six digits'))
  .describe('Six digits. Whitespace and hyphens are ignored.');

export const codeRequestSchema = z
  .object({email: emailSchema})
  .openapi('CodeRequest');

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: signInCodeSchema,
    timezone: timezoneSchema,
  })
  .openapi('CodeVerification');

export const sessionSchema = z
  .object({token: z.string(), user: userSchema})
  .openapi('Session');

export type Session = z.infer<typeof sessionSchema>;
