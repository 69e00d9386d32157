import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

import type {ShareSheet} from '../../../src/shared/services';
import {ModalDialog} from '../components/ModalDialog';

async function showFile(
  fileName: string,
  dataUri: string,
  content: ReactNode,
): Promise<void> {
  const root = createRoot(document.createElement('div'));
  await new Promise<void>(resolve => {
    root.render(
      <ModalDialog label="Share sheet" onClose={resolve}>
        <form method="dialog">
          {content}
          <footer>
            <a href={dataUri} download={fileName}>
              Download
            </a>
            <button>Close</button>
          </footer>
        </form>
      </ModalDialog>,
    );
  });
  root.unmount();
}

export const shareSheet: ShareSheet = {
  sharePng: ({baseName, dataUri}) =>
    showFile(`${baseName}.png`, dataUri, <img src={dataUri} alt={baseName} />),
  shareJson: ({baseName, json}) =>
    showFile(
      `${baseName}.json`,
      `data:application/json,${encodeURIComponent(json)}`,
      <pre>{json}</pre>,
    ),
  removeFiles: () => Promise.resolve(),
};
