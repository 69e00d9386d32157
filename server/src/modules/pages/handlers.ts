import {Hono} from 'hono';
import {secureHeaders} from 'hono/secure-headers';
import type {PublicEnv} from '../../http/router.ts';
import {assetsRouter} from './assets.ts';
import {deletionRouter} from './deletion-handlers.ts';
import {PAGES} from './layout.ts';
import {renderPrivacyPage} from './privacy-page.ts';
import {renderTermsPage} from './terms-page.ts';

const setSecureHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: ["'self'"],
    fontSrc: ["'self'"],
    imgSrc: ["'self'"],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  xFrameOptions: 'DENY',
});

/** HTML for browsers. These routes are not part of openapi.json. */
export const pagesRouter = new Hono<PublicEnv>();

pagesRouter.use('/assets/*', setSecureHeaders);
for (const {path} of Object.values(PAGES)) {
  pagesRouter.use(`${path}/*`, setSecureHeaders);
}

pagesRouter.get(PAGES.terms.path, context =>
  context.html(renderTermsPage(context.var.dependencies.mailer.senderAddress)),
);

pagesRouter.get(PAGES.privacy.path, context => {
  const {languageService, mailer} = context.var.dependencies;
  return context.html(
    renderPrivacyPage(mailer.senderAddress, languageService?.providerName),
  );
});

pagesRouter.route('/', deletionRouter);
pagesRouter.route('/', assetsRouter);
