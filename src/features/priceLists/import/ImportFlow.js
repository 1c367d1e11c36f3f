import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LoadingView, Screen } from '../../../components';
import { readRows } from '../../../domain/priceList';
import { useAppStore, useServices } from '../../../stores/AppContext';
import { createSourceReaders } from './createSourceReaders';
import { ImportErrorNotice } from './ImportErrorNotice';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { SourceStep } from './SourceStep';
import { createDraft } from './importDraft';
import { useCancellableTask } from './useCancellableTask';

function ProgressStep({ progress, onCancel }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('priceLists.importList')}>
      <LoadingView message={t('priceLists.import.reading')} progress={progress}>
        <Button
          label={t('common.cancel')}
          variant="neutral"
          onPress={onCancel}
        />
      </LoadingView>
    </Screen>
  );
}

function ReviewSteps({ source, initialMarket }) {
  // The draft's amounts are in this market's currency, so it does not follow the side column.
  const [market] = useState(initialMarket);
  const exchangeRates = useAppStore(
    'exchangeRates',
    state => state.exchangeRates,
  );
  const context = { market, exchangeRates };
  const { task, error, runTask, cancelTask } = useCancellableTask();
  const [draft, setDraft] = useState(() => createDraft(source, context));
  const [preview, setPreview] = useState(null);

  function readPreview() {
    const { layout, mapping, defaults } = draft;
    runTask(
      onProgress => readRows(layout, { mapping, defaults, onProgress }),
      setPreview,
    );
  }

  if (task) {
    return <ProgressStep progress={task.progress} onCancel={cancelTask} />;
  }
  if (preview) {
    return (
      <PreviewStep
        draft={draft}
        market={market}
        preview={preview}
        onEdit={setDraft}
        onBack={() => setPreview(null)}
      />
    );
  }
  return (
    <MappingStep
      draft={draft}
      layouts={source.layouts}
      context={context}
      notice={error && <ImportErrorNotice error={error} />}
      onEdit={setDraft}
      onContinue={readPreview}
    />
  );
}

/** Leads from a source through the mapping and the preview to a saved list. */
export function ImportFlow({ market, file, image }) {
  const services = useServices();
  const readers = useMemo(() => createSourceReaders(services), [services]);
  const { task, error, runTask, cancelTask } = useCancellableTask();
  const [source, setSource] = useState(null);
  const [pastedText, setPastedText] = useState('');

  useEffect(() => {
    if (file) {
      runTask(onProgress => readers.readFile(file, onProgress), setSource);
    } else if (image) {
      runTask(onProgress => readers.readImage(image, onProgress), setSource);
    }
  }, [file, image, readers, runTask]);

  if (source) {
    return <ReviewSteps source={source} initialMarket={market} />;
  }
  if (task) {
    return <ProgressStep onCancel={cancelTask} />;
  }
  return (
    <SourceStep
      readers={readers}
      pastedText={pastedText}
      notice={error && <ImportErrorNotice error={error} />}
      onChangeText={setPastedText}
      onRead={read => runTask(read, setSource)}
    />
  );
}
