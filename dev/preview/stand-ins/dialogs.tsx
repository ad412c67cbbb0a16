import type { Dialogs } from "@gantry/mobile/src/adapters/types";
import type { ReactElement } from "react";
import { createPortal } from "react-dom";
import { create } from "zustand";

interface OpenDialog {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  resolve: (isConfirmed: boolean) => void;
}

const useOpenDialog = create<OpenDialog | null>(() => null);

function openDialog(content: Omit<OpenDialog, "resolve">): Promise<boolean> {
  return new Promise((resolve) => useOpenDialog.setState({ ...content, resolve }, true));
}

async function showMessage(title: string, message: string): Promise<void> {
  await openDialog({ title, message, confirmLabel: "OK" });
}

export const previewDialogs: Dialogs = {
  requestConfirmation: openDialog,
  showMessage,
  openSystemSettings: () =>
    showMessage("Settings", "A phone opens its settings here. Use the panel beside the preview."),
};

/** Draws the open dialog over the app, where a phone shows its system alert. */
export function DialogHost(): ReactElement | null {
  const dialog = useOpenDialog();
  if (!dialog) {
    return null;
  }
  const closeDialog = (isConfirmed: boolean): void => {
    useOpenDialog.setState(null, true);
    dialog.resolve(isConfirmed);
  };

  // A portal, so that the dialog also covers an open sheet.
  return createPortal(
    <div className="dialog-backdrop">
      <div role="alertdialog" aria-modal aria-label={dialog.title} className="dialog">
        <h2>{dialog.title}</h2>
        <p>{dialog.message}</p>
        <div className="dialog-buttons">
          {dialog.cancelLabel && (
            <button onClick={() => closeDialog(false)}>{dialog.cancelLabel}</button>
          )}
          <button
            autoFocus
            className={dialog.isDestructive ? "destructive" : "primary"}
            onClick={() => closeDialog(true)}
          >
            {dialog.confirmLabel}
          </button>
        </div>
      </div>
    </div>,
    document.body,
  );
}
