import {html} from 'hono/html';
import {CODE_LIFETIME_MINUTES} from '../auth/sign-in-codes.ts';
import {
  PAGES,
  renderPage,
  renderSubscriptionNote,
  type Html,
} from './layout.ts';

export const CONFIRMATION_PATH = `${PAGES.deletion.path}/confirmation`;

function renderFieldError(errorMessage: string | undefined): Html {
  return html`<p id="error" class="error" role="alert">${errorMessage}</p>`;
}

export function renderEmailForm(email = '', errorMessage?: string): Html {
  const content = html`
    <p class="lead">
      Enter the address you use for Octavo, and we’ll e-mail you a code to
      confirm it’s you.
    </p>
    <form method="post" action="${PAGES.deletion.path}">
      <label for="email">Your e-mail</label>
      <input
        id="email"
        name="email"
        type="email"
        value="${email}"
        autocomplete="email"
        required
        aria-describedby="error"
        aria-invalid="${String(errorMessage !== undefined)}" />
      ${renderFieldError(errorMessage)}
      <button>Send me a code</button>
    </form>
    <dl class="card">
      <dt>What is deleted</dt>
      <dd>
        Your account, answers, cards, guides, capsules, Rainbows, book, audio,
        reports and purchase records. Everything is gone within 30 days.
      </dd>
      <dt>What stays</dt>
      <dd>
        Only the store’s reference for a refunded or replaced purchase, with no
        link to you.
      </dd>
      <dt>If you subscribe</dt>
      <dd>${renderSubscriptionNote()}</dd>
      <dt>Want a copy first?</dt>
      <dd>In the app, open Settings and choose Export my data.</dd>
    </dl>
  `;
  return renderPage(PAGES.deletion, 'Delete your account', content);
}

export function renderCodeForm(email: string, errorMessage?: string): Html {
  const content = html`
    <p class="lead">
      We sent a code to <strong>${email}</strong>. It works for
      ${CODE_LIFETIME_MINUTES} minutes.
    </p>
    <form method="post" action="${CONFIRMATION_PATH}">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">Six-digit code</label>
      <input
        id="code"
        name="code"
        class="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        aria-describedby="error warning"
        aria-invalid="${String(errorMessage !== undefined)}" />
      ${renderFieldError(errorMessage)}
      <p id="warning">
        This deletes your account and everything in it. It can’t be undone.
      </p>
      <button class="destructive">Delete my data</button>
      <button
        class="secondary"
        formaction="${PAGES.deletion.path}"
        formnovalidate>
        Send a new code
      </button>
    </form>
  `;
  return renderPage(PAGES.deletion, 'Check your e-mail', content);
}

export function renderDeletedPage(): Html {
  const content = html`
    <p class="lead">
      You’re signed out everywhere, and all your data will be gone within 30
      days. Thank you for the time you spent with Octavo.
    </p>
    <dl class="card">
      <dt>If you subscribe</dt>
      <dd>${renderSubscriptionNote()}</dd>
      <dt>On your phone</dt>
      <dd>Remove the app to clear anything it saved for offline use.</dd>
      <dt>If you come back</dt>
      <dd>
        You’ll start afresh, and Restore purchases brings back what you bought.
      </dd>
    </dl>
  `;
  return renderPage(PAGES.deletion, 'Your account is deleted', content);
}

export function renderNoAccountPage(email: string): Html {
  const content = html`
    <p class="lead">
      No Octavo account uses <strong>${email}</strong>. It may have been deleted
      already, or you may have signed in with another address.
    </p>
    <a class="button" href="${PAGES.deletion.path}">Try another address</a>
  `;
  return renderPage(PAGES.deletion, 'Nothing to delete', content);
}
