import { useState } from 'react';
import { Card, ListRow } from '../../../components';
import { useTextContext } from '../../../i18n';
import { CheckboxRow } from './CheckboxRow';
import {
  describeSelectionCount,
  ProductPickerSheet,
} from './ProductPickerSheet';
import { BUILD_SOURCE_ID } from './useProductSources';

function CurrentBuildRow({ source, selection }) {
  return (
    <CheckboxRow
      title={source.describeItem().title}
      caption={source.name}
      isChecked={selection.getSelectedIds(source).size > 0}
      onChange={isChecked =>
        selection.setSelected(source, source.itemIds, isChecked)
      }
    />
  );
}

function SourceRow({ source, selection, onPress }) {
  const text = useTextContext();
  const caption = [
    describeSelectionCount(source, selection, text),
    source.unreadableCount > 0 &&
      text.t('documents.sheet.unreadableRows', {
        count: source.unreadableCount,
      }),
  ];
  return (
    <ListRow
      icon={source.icon}
      title={source.name}
      caption={caption.filter(Boolean).join('\n')}
      hasChevron
      onPress={onPress}
    />
  );
}

export function ProductsCard({ form: { sources, selection } }) {
  const { t } = useTextContext();
  const [openSourceId, setOpenSourceId] = useState(null);
  return (
    <Card
      icon="bottle-wine-outline"
      title={t('documents.sheet.products')}
      isList
    >
      {sources.map(source =>
        source.id === BUILD_SOURCE_ID ? (
          <CurrentBuildRow
            key={source.id}
            source={source}
            selection={selection}
          />
        ) : (
          <SourceRow
            key={source.id}
            source={source}
            selection={selection}
            onPress={() => setOpenSourceId(source.id)}
          />
        ),
      )}
      <ProductPickerSheet
        source={sources.find(({ id }) => id === openSourceId)}
        selection={selection}
        onClose={() => setOpenSourceId(null)}
      />
    </Card>
  );
}
