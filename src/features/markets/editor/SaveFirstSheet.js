import { useTranslation } from 'react-i18next';
import { AppText, Button, Sheet } from '../../../components';

/** Asks to save before the Rates screen, which edits the saved market. */
export function SaveFirstSheet({ isOpen, onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('marketEditor.saveFirstTitle')}
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {t('marketEditor.saveFirstMessage')}
      </AppText>
      <Button
        label={t('marketEditor.saveAndContinue')}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        label={t('common.keepEditing')}
        variant="neutral"
        onPress={onClose}
      />
    </Sheet>
  );
}
