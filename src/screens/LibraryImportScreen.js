import { useTranslation } from 'react-i18next';
import { Button, LoadingView, Notice, Screen } from '../components';
import { ImportPreview } from '../features/library/ImportPreview';
import { ImportRefusal } from '../features/library/ImportRefusal';
import { useLibraryImport } from '../features/library/useLibraryImport';
import { ProLockedView, usePro } from '../features/pro';

function ImportBody({ preview }) {
  const { t } = useTranslation();
  if (!preview) {
    return <LoadingView message={t('library.import.reading')} />;
  }
  return preview.ok ? (
    <ImportPreview preview={preview} />
  ) : (
    <ImportRefusal refusal={preview} />
  );
}

export function LibraryImportScreen({ route }) {
  const { t } = useTranslation();
  const { isPro } = usePro();
  const { file } = route.params;
  const { preview, hasFailed, isApplying, applyImport } =
    useLibraryImport(file);
  const changeCount = preview?.changes?.length ?? 0;
  return (
    <Screen
      title={t('library.import.title')}
      subtitle={file.name}
      footer={
        isPro &&
        changeCount > 0 && (
          <>
            {hasFailed && (
              <Notice tone="danger" message={t('library.import.failed')} />
            )}
            <Button
              icon="tray-arrow-down"
              label={t('library.import.apply', { count: changeCount })}
              isLoading={isApplying}
              onPress={applyImport}
            />
          </>
        )
      }
    >
      {isPro ? (
        <ImportBody preview={preview} />
      ) : (
        <ProLockedView feature="libraryImport" />
      )}
    </Screen>
  );
}
