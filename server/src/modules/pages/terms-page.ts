import {html} from 'hono/html';
import {
  PAGES,
  renderEmailLink,
  renderPage,
  renderSubscriptionNote,
  type Html,
} from './layout.ts';

export function renderTermsPage(contactAddress: string): Html {
  const content = html`
    <p class="lead">
      What you agree to when you use Octavo, and what you can expect from us.
    </p>

    <section class="card">
      <h2>Entertainment, not advice</h2>
      <p>
        Octavo is for self-discovery and entertainment. It isn’t a health
        service or a psychological test, and nothing in it is medical, financial
        or legal advice.
      </p>
      <p>
        If you’re struggling or in danger, please contact a qualified
        professional or your local emergency services.
      </p>
    </section>

    <h2>Your account</h2>
    <p>
      You sign in with a code sent to your e-mail address, so anyone who can
      read that mailbox can open your account. Keep your codes to yourself. If
      you’re too young to agree to terms like these where you live, a parent or
      guardian needs to agree for you.
    </p>

    <h2>Your results</h2>
    <p>
      Results are composed from Octavo’s library or, with AI writing on, written
      by a language service. Either way they’re an imaginative reading of a few
      choices, and they can be wrong. If a text is offensive or reads as advice,
      please report it in the app.
    </p>
    <p>
      You’re welcome to keep and share your own results for personal use. Please
      don’t resell or republish Octavo’s quizzes, pictures or library.
    </p>

    <h2>Purchases</h2>
    <dl class="card">
      <dt>Free</dt>
      <dd>
        The first set of every pill with its result card, three capsules a week
        and one Rainbow part a day.
      </dd>
      <dt>A pill, bought once</dt>
      <dd>All three of its sets and its full guides.</dd>
      <dt>The book, bought once</dt>
      <dd>
        The reader and your introduction. Each chapter also needs its pill.
      </dd>
      <dt>All-access, monthly or yearly</dt>
      <dd>Everything, for as long as you subscribe.</dd>
    </dl>
    <p>
      Any purchase also gives you a capsule every day and all three Rainbow
      parts.
    </p>
    <p>
      The App Store or Google Play takes the payment, at the price shown before
      you confirm, and handles refunds under its own rules. When a purchase is
      refunded or a subscription ends, what it unlocked is locked again but not
      deleted.
    </p>
    <p>
      All-access renews automatically. To avoid the next charge, cancel at least
      24 hours before it’s due; you keep access until the paid period ends.
      Deleting the app or your account doesn’t cancel it.
      ${renderSubscriptionNote()}
    </p>
    <p>
      A purchase belongs to one Octavo account at a time. Restore purchases can
      move it to another.
    </p>

    <h2>Fair use</h2>
    <p>
      Don’t try to open someone else’s account, get around a lock or overload
      the service. We limit how fast requests can be made, and past a daily
      amount of AI writing, new text comes from the library. We may close an
      account that breaks these terms.
    </p>

    <h2>What we can’t promise</h2>
    <p>
      Octavo is provided as it is, and may change or be unavailable at times. As
      far as the law allows, we aren’t liable for decisions made because of a
      result. Nothing here limits your rights as a consumer.
    </p>

    <h2>Leaving</h2>
    <p>
      You can <a href="${PAGES.deletion.path}">delete your data</a> at any time.
      The <a href="${PAGES.privacy.path}">privacy policy</a> says what we keep
      until then.
    </p>

    <h2>Questions and changes</h2>
    <p>
      Write to ${renderEmailLink(contactAddress)}. Changes to these terms appear
      on this page, last updated on 9 January 2027.
    </p>
  `;
  return renderPage(PAGES.terms, 'Terms of use', content);
}
