import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, ListRow, Sheet } from '../../components';
import { spacing } from '../../theme';
import licences from './licences.json';

export function LicenceList() {
  const { t } = useTranslation();
  const [selectedPackage, setSelectedPackage] = useState(null);
  return (
    <>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListRow
            hasChevron
            hasDivider={index > 0}
            title={item.name}
            caption={item.licence}
            onPress={() => setSelectedPackage(item)}
          />
        )}
      />
      {selectedPackage && (
        <Sheet
          isOpen
          title={selectedPackage.name}
          subtitle={selectedPackage.licence}
          onClose={() => setSelectedPackage(null)}
        >
          <AppText selectable variant="caption" style={styles.text}>
            {licences.texts[selectedPackage.textIndex] ??
              t('about.licences.withoutText', selectedPackage)}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  text: { lineHeight: 19 },
});
