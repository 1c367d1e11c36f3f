import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

export function DiscardSheet(props) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      {...props}
    />
  );
}
