import type {ReactElement, ReactNode} from 'react';
import {createPortal} from 'react-dom';

interface ModalDialogProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** Open while mounted, above the app and its modals, like a phone's system dialogs. */
export const ModalDialog = ({
  label,
  onClose,
  children,
}: ModalDialogProps): ReactElement =>
  createPortal(
    <dialog ref={openDialog} aria-label={label} onClose={onClose}>
      {children}
    </dialog>,
    document.body,
  );
