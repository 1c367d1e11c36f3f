import { useTranslation } from 'react-i18next';
import { Button, LoadingView, MessageView, Screen } from '../components';
import { PdfActions } from '../features/documents/PdfActions';
import { usePdfFile } from '../features/documents/usePdfFile';
import { useServices } from '../stores/AppContext';
import { createStylesHook } from '../theme';

/** `route.params.source` is the `{ name, mimeType, html, pageSize }` of a document. */
export function PdfPreviewScreen({ route }) {
  const { source } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useServices().pdf;
  const { uri, hasFailed, markFailed, retryConversion } = usePdfFile(source);

  return (
    <Screen
      title={t('documents.preview.title')}
      subtitle={source.name}
      isScrollable={hasFailed}
      isFullWidth
      footer={!hasFailed && <PdfActions uri={uri} source={source} />}
    >
      {hasFailed && (
        <MessageView
          icon="file-alert-outline"
          title={t('documents.preview.failed')}
          message={t('documents.errors.pdf')}
        >
          <Button label={t('common.retry')} onPress={retryConversion} />
        </MessageView>
      )}
      {!hasFailed && !uri && (
        <LoadingView message={t('documents.preview.loading')} />
      )}
      {uri && (
        <PdfView
          uri={uri}
          label={source.name}
          onError={markFailed}
          style={styles.viewer}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  viewer: { flex: 1, backgroundColor: colors.background },
}));
