import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Sheet } from './Sheet';
import { useCloseSheet } from './sheetContext';
import { showSheet } from './sheetStore';

interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
}: ConfirmationOptions & { onConfirm: () => void }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} subtitle={message}>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        className="mt-1"
        onPress={() => {
          onConfirm();
          closeSheet();
        }}
      />
      <Button variant="text" label={cancelLabel ?? t('actions.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}

/** Asks in a sheet. Resolves with true if the user confirms, and with false on any other exit. */
export function confirmAction(options: ConfirmationOptions): Promise<boolean> {
  return new Promise((resolve) => {
    showSheet(<ConfirmationSheet {...options} onConfirm={() => resolve(true)} />, () =>
      resolve(false),
    );
  });
}
