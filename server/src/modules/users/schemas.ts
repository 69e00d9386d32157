import {z} from '@hono/zod-openapi';
import moment from 'moment-timezone';
import {deviceTimestampSchema, timestampSchema} from '../../http/contract.ts';

const UTC_OFFSET_PATTERN = /^(?:GMT)?([+-])(\d\d):?\d\d$/;

/**
 * A phone without a named time zone reports its offset. IANA has a zone for
 * each whole hour, named with the opposite sign.
 */
function convertUtcOffset(timezone: string): string {
  const [, sign, hours] = UTC_OFFSET_PATTERN.exec(timezone) ?? [];
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timezone;
}

export const timezoneSchema = z
  .string()
  .max(64)
  .overwrite(convertUtcOffset)
  .refine(name => moment.tz.zone(name) !== null, 'Expected an IANA time zone')
  .openapi({example: 'Europe/London'});

const reminderTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm');

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: timestampSchema,
    aiConsent: z.boolean(),
    isConsentRequired: z
      .boolean()
      .describe(
        'True until aiConsent has been sent, and again when the provider changes.',
      ),
    languageServiceProvider: z.string().nullable(),
    reminderTime: reminderTimeSchema.nullable(),
    timezone: z.string().describe('The time zone that was last reported.'),
    deleteRequestedAt: timestampSchema.nullable(),
  })
  .openapi('User');

export const userUpdateSchema = z
  .object({
    aiConsent: z.boolean(),
    languageServiceProvider: z
      .string()
      .max(200)
      .nullable()
      .describe(
        'The provider that the app named when aiConsent was chosen. Defaults to the current one.',
      ),
    aiConsentChosenAt: deviceTimestampSchema.describe(
      'When aiConsent was chosen. An opt-in does not undo a later opt-out. Defaults to the time of receipt.',
    ),
    reminderTime: reminderTimeSchema.nullable(),
    timezone: timezoneSchema,
  })
  .partial()
  .openapi('UserUpdate');

export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
