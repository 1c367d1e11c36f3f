import { useTranslation } from 'react-i18next';
import { Button, LoadingView, Sheet } from '../../components';

/** Shows the progress of `exporter`, a result of useExport, while it is slow. */
export function ExportProgressSheet({ exporter }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={exporter.progress !== null}
      title={t('documents.progress.title')}
      onClose={exporter.cancelExport}
    >
      <LoadingView
        message={t('documents.progress.message')}
        progress={exporter.progress}
      />
      <Button
        variant="neutral"
        label={t('common.cancel')}
        onPress={exporter.cancelExport}
      />
    </Sheet>
  );
}
