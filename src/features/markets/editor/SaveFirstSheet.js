import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components';

/** Asks to save before the Rates screen, which edits the saved market. */
export function SaveFirstSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('marketEditor.saveFirstTitle')}
      message={t('marketEditor.saveFirstMessage')}
      confirmLabel={t('marketEditor.saveAndContinue')}
      confirmVariant="primary"
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
