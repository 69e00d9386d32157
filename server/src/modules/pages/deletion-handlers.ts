import {Hono, type Context} from 'hono';
import {z} from 'zod';
import {getClientIp} from '../../http/client-ip.ts';
import {reportError} from '../../http/error-handler.ts';
import type {ErrorCode, ErrorStatus} from '../../http/errors.ts';
import type {PublicEnv} from '../../http/router.ts';
import {emailSchema, signInCodeSchema} from '../auth/schemas.ts';
import {consumeCode, sendCode} from '../auth/sign-in-codes.ts';
import {requestUserDeletion} from '../users/deletion.ts';
import {findUserByEmail} from '../users/service.ts';
import {
  CONFIRMATION_PATH,
  renderCodeForm,
  renderDeletedPage,
  renderEmailForm,
  renderNoAccountPage,
} from './deletion-pages.ts';
import {PAGES} from './layout.ts';

const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com.';
const INVALID_CODE_MESSAGE = 'Enter the six digits from the e-mail.';
const FALLBACK_MESSAGE =
  'Something went wrong on our side. Please try again in a moment.';
const MESSAGES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  code_invalid: 'That code isn’t right, or it has already been used.',
  code_expired: 'That code has expired. Ask for a new one below.',
  code_locked: 'Too many wrong tries. Ask for a new code below.',
  rate_limited: 'That’s a lot of tries. Please come back in an hour.',
};

const formSchema = z.object({
  email: z.string().catch(''),
  code: z.string().catch(''),
});

/** A malformed body reads as an empty form. */
async function readForm(context: Context): Promise<z.infer<typeof formSchema>> {
  return formSchema.parse(await context.req.parseBody().catch(() => ({})));
}

function reportFormError(
  context: Context<PublicEnv>,
  error: unknown,
): {message: string; status: ErrorStatus} {
  const {logger} = context.var.dependencies;
  const {code, status} = reportError(logger, context, error).apiError;
  return {message: MESSAGES_BY_ERROR_CODE[code] ?? FALLBACK_MESSAGE, status};
}

// The forms need no CSRF token: they use no cookie, and only the code authorises.
export const deletionRouter = new Hono<PublicEnv>();

deletionRouter.get(PAGES.deletion.path, context =>
  context.html(renderEmailForm()),
);

deletionRouter.post(PAGES.deletion.path, async context => {
  const form = await readForm(context);
  const email = emailSchema.safeParse(form.email).data;
  if (!email) {
    return context.html(
      renderEmailForm(form.email, INVALID_EMAIL_MESSAGE),
      400,
    );
  }
  try {
    await sendCode(
      context.var.dependencies,
      {email, purpose: 'deletion'},
      getClientIp(context),
    );
  } catch (error) {
    const {message, status} = reportFormError(context, error);
    return context.html(renderEmailForm(email, message), status);
  }
  return context.html(renderCodeForm(email));
});

deletionRouter.post(CONFIRMATION_PATH, async context => {
  const {dependencies} = context.var;
  const form = await readForm(context);
  const email = emailSchema.safeParse(form.email).data;
  const code = signInCodeSchema.safeParse(form.code).data;
  if (!email) {
    return context.html(
      renderEmailForm(form.email, INVALID_EMAIL_MESSAGE),
      400,
    );
  }
  if (!code) {
    return context.html(renderCodeForm(email, INVALID_CODE_MESSAGE), 400);
  }
  try {
    await consumeCode(
      dependencies,
      {email, purpose: 'deletion', code},
      getClientIp(context),
    );
    const user = await findUserByEmail(dependencies.database, email);
    if (!user) {
      return context.html(renderNoAccountPage(email));
    }
    await requestUserDeletion(dependencies, user.id);
  } catch (error) {
    const {message, status} = reportFormError(context, error);
    return context.html(renderCodeForm(email, message), status);
  }
  return context.html(renderDeletedPage());
});
