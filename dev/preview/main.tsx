import type {ReactElement} from 'react';
import {createRoot} from 'react-dom/client';

import logoUrl from '../../assets/logo.svg';
import {App} from '../../src/app';
import {DesktopPage} from './components/DesktopPage';
import {loadFonts} from './loadFonts';
import {createPreviewServices} from './services/createPreviewServices';

const DESKTOP_MIN_WIDTH = 600;

function createPage(): ReactElement {
  if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
    return <DesktopPage />;
  }

  const services = createPreviewServices(
    window.apiUrlOverride ??
      import.meta.env.VITE_API_URL ??
      'http://localhost:3000',
  );
  window.fakeBilling = services.billing;
  window.fakeReminders = services.reminders;
  return <App services={services} />;
}

document.documentElement.classList.toggle('framed', window.parent !== window);
const page = createPage();

// A phone has its fonts before the first layout.
await loadFonts();

createRoot(document.getElementById('root')!).render(
  <>
    <link rel="icon" href={logoUrl} />
    {page}
  </>,
);
