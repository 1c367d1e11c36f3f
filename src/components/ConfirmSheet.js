import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before an action, which is styled as destructive by default. */
export function ConfirmSheet({
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="secondaryText">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={() => {
          sheetProps.onClose();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="neutral"
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
