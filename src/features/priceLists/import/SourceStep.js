import { Platform } from 'react-native';
import {
  Button,
  Card,
  LabeledInput,
  ListRow,
  Notice,
  Screen,
} from '../../../components';
import {
  MAX_FILE_MEGABYTES,
  MAX_PRODUCT_ROWS,
} from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';

/** `onRead` receives the reader of the chosen source. */
export function SourceStep({
  readers,
  pastedText,
  notice,
  onChangeText,
  onRead,
}) {
  const { t, format } = useTextContext();
  const limits = {
    maxMegabytes: MAX_FILE_MEGABYTES,
    maxRows: format.formatNumber(MAX_PRODUCT_ROWS),
  };
  const sources = [
    { key: 'file', icon: 'file-table-outline', read: readers.readPickedFile },
    {
      key: 'camera',
      icon: 'camera-outline',
      read: onProgress => readers.readPickedPhoto('camera', onProgress),
    },
    {
      key: 'library',
      icon: 'image-outline',
      read: onProgress => readers.readPickedPhoto('library', onProgress),
    },
  ].filter(({ key }) => key !== 'camera' || !Platform.isMacCatalyst);

  return (
    <Screen
      title={t('priceLists.importList')}
      subtitle={t('priceLists.import.steps.source')}
    >
      {notice}
      <Card isList>
        {sources.map(({ key, icon, read }, index) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`priceLists.import.sources.${key}.title`)}

            caption={t(`priceLists.import.sources.${key}.caption`, limits)}
            hasChevron
            hasDivider={index > 0}
            onPress={() => onRead(read)}
          />
        ))}
      </Card>
      <Card icon="content-paste" title={t('priceLists.import.paste.title')}>
        <LabeledInput
          label={t('priceLists.import.paste.label')}
          isLabelHidden
          placeholder={t('priceLists.import.paste.placeholder')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          value={pastedText}
          onChange={onChangeText}
        />
        <Button
          label={t('priceLists.import.paste.action')}
          variant="secondary"
          isDisabled={pastedText.trim() === ''}
          onPress={() =>
            onRead(onProgress => readers.readText(pastedText, onProgress))
          }
        />
      </Card>
      <Notice
        icon="shield-lock-outline"
        message={t('priceLists.import.privacy')}
      />
    </Screen>
  );
}
