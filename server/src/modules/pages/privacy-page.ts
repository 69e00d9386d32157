import {html} from 'hono/html';
import {
  PAGES,
  renderEmailLink,
  renderPage,
  renderSubscriptionNote,
  type Html,
} from './layout.ts';

function renderAiWriting(providerName: string | undefined): Html {
  if (providerName === undefined) {
    return html`<p>
      No language service is connected, so nothing is sent to one. Your results
      are composed from Octavo’s own library. If that changes, we’ll name the
      service and ask you first.
    </p>`;
  }
  return html`
    <p>
      With AI writing on, the language service
      <strong>${providerName}</strong> turns your choices into words. Nothing is
      sent until you’ve confirmed this in the app, and we ask again if the
      service changes.
    </p>
    <dl class="card">
      <dt>What is sent</dt>
      <dd>
        The kind of text, the pill, your trait tags, the wording of your choices
        and, for a Rainbow, the part of the day.
      </dd>
      <dt>What is never sent</dt>
      <dd>
        Your e-mail, account, IP address, location, time zone or any date.
      </dd>
      <dt>What it is used for</dt>
      <dd>Only to write your text. Never for training.</dd>
    </dl>
    <p>
      You can turn AI writing off in Settings at any time. You keep what has
      been written, and new text comes from Octavo’s own library.
    </p>
  `;
}

/** The facts stated here are listed with their tables in docs/privacy.md. */
export function renderPrivacyPage(
  contactAddress: string,
  providerName: string | undefined,
): Html {
  const content = html`
    <p class="lead">
      Your answers are personal. Here is what Octavo keeps, who sees it and how
      to take it back.
    </p>

    <section class="card">
      <h2>In short</h2>
      <ul>
        <li>We use your data only to run Octavo for you.</li>
        <li>No adverts, analytics or tracking, and nothing is sold.</li>
        <li>Your answers are never used to train AI.</li>
        <li>You can export or delete your data at any time.</li>
      </ul>
    </section>

    <h2>What we keep</h2>
    <p>Until you delete your account:</p>
    <dl class="card">
      <dt>Your account</dt>
      <dd>
        Your e-mail address, when you joined and when each phone signed in.
      </dd>
      <dt>Your settings</dt>
      <dd>
        Your time zone, reminder time, AI writing choice and its date, and a
        daily count of AI requests.
      </dd>
      <dt>Your answers and results</dt>
      <dd>
        Your choices and when you played; your cards, guides, chapters, capsules
        and Rainbows; the tasks you marked done and where you stopped reading.
      </dd>
      <dt>Your purchases</dt>
      <dd>
        The product, its status and the store’s reference for it. We never see
        your payment details.
      </dd>
      <dt>Your reports</dt>
      <dd>
        The reason you gave and a copy of the text, so that we can review it.
      </dd>
    </dl>
    <p>For a shorter time:</p>
    <dl class="card">
      <dt>Audio</dt>
      <dd>
        Made on our own server, and removed once it hasn’t been downloaded for
        30 days.
      </dd>
      <dt>E-mailed codes</dt>
      <dd>Kept in scrambled form until used, or for about a day.</dd>
      <dt>Your IP address</dt>
      <dd>
        Kept for about two hours when you ask for or enter a code, to stop
        guessing and spam.
      </dd>
    </dl>
    <p>
      Our server’s logs hold no addresses, codes, answers or results. Your phone
      keeps a copy of your content so that it works offline, and signing out
      clears it. These pages set no cookies.
    </p>

    <h2>AI writing</h2>
    ${renderAiWriting(providerName)}

    <h2>Who else is involved</h2>
    <ul>
      <li>Our hosting provider stores the data above for us.</li>
      <li>
        Our e-mail provider receives your address and each code, to deliver it.
      </li>
      <li>
        When you buy something, Apple or Google receives your random account
        number, so that the purchase reaches your account.
      </li>
    </ul>
    <p>Other players see nothing of yours unless you share it.</p>

    <h2>Your choices</h2>
    <p>
      <strong>Export my data</strong>, in Settings, gives you one file with
      everything you entered and every text you can read.
    </p>
    <p>
      <strong>Delete my data</strong>, in Settings or
      <a href="${PAGES.deletion.path}">on the web</a>, signs you out everywhere
      at once. Your data is normally erased within the hour, and is gone from
      backups within 30 days. ${renderSubscriptionNote()}
    </p>
    <p>
      One thing stays: the store’s reference for a refunded or replaced
      purchase, so that it can’t be used again. We keep nothing that links it to
      you.
    </p>
    <p>
      Depending on where you live, you may also have the right to correct your
      data, object to its use or complain to a data protection authority.
    </p>

    <h2>Questions and changes</h2>
    <p>
      Write to ${renderEmailLink(contactAddress)}. Changes to this policy appear
      on this page, last updated on 9 January 2027.
    </p>
  `;
  return renderPage(PAGES.privacy, 'Privacy policy', content);
}
