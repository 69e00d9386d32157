import {html} from 'hono/html';

export type Html = ReturnType<typeof html>;

export const PAGES = {
  terms: {path: '/terms', label: 'Terms', imageKey: 'night-train'},
  privacy: {path: '/privacy', label: 'Privacy', imageKey: 'lighthouse-letter'},
  deletion: {
    path: '/delete-account',
    label: 'Delete my data',
    imageKey: 'dune-door',
  },
} as const;

type Page = (typeof PAGES)[keyof typeof PAGES];

export function renderEmailLink(address: string): Html {
  return html`<a href="mailto:${address}">${address}</a>`;
}

export function renderSubscriptionNote(): Html {
  return html`A subscription continues until you cancel it in the
    <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on
    <a href="https://play.google.com/store/account/subscriptions">Google Play</a
    >.`;
}

function renderNavigation(currentPage: Page): Html {
  const links = Object.values(PAGES).map(page => {
    const ariaCurrent = page === currentPage ? 'page' : 'false';
    return html`<a href="${page.path}" aria-current="${ariaCurrent}">
      ${page.label}
    </a>`;
  });
  return html`<nav aria-label="Pages">${links}</nav>`;
}

export function renderPage(page: Page, title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Octavo</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/pages.css" />
      </head>
      <body>
        <img class="scene" src="/assets/${page.imageKey}.svg" alt="" />
        <div class="sheet">
          <header>
            <img src="/assets/logo.svg" width="45" height="27" alt="" />
            Octavo
          </header>
          <main>
            <h1>${title}</h1>
            ${content}
          </main>
          <footer>
            ${renderNavigation(page)}
            <p>For self-discovery and entertainment only. Not advice.</p>
          </footer>
        </div>
      </body>
    </html>`;
}
