import { useTranslation } from 'react-i18next';
import { ProBadge, usePro } from '../pro';

const ACTION_ICONS = {
  csv: 'file-delimited-outline',
  customerSheet: 'file-account-outline',
  pdf: 'file-document-outline',
  print: 'printer-outline',
  text: 'message-text-outline',
  workbook: 'file-table-outline',
  xlsx: 'file-table-outline',
};

/**
 * Returns `createAction(kind, { proFeature, caption, onPress })`, which makes a
 * row of an ActionSheet. Without Pro, a `proFeature` row opens the upgrade sheet.
 */
export function useExportActionFactory() {
  const { t } = useTranslation();
  const { requirePro } = usePro();
  return (kind, { proFeature, caption, onPress }) => ({
    icon: ACTION_ICONS[kind],
    title: t(`documents.actions.${kind}.title`),
    caption: caption ?? t(`documents.actions.${kind}.caption`),
    badge: proFeature && <ProBadge />,
    onPress() {
      if (!proFeature || requirePro(proFeature)) {
        onPress();
      }
    },
  });
}
