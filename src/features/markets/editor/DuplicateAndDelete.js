import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ConfirmSheet } from '../../../components';
import { spacing } from '../../../theme';
import { useMarketActions } from '../useMarketActions';

/** Both act on `savedMarket`. Undo cannot restore unsaved changes, so Delete asks. */
export function DuplicateAndDelete({ savedMarket, hasChanges, onDeleted }) {
  const { t } = useTranslation();
  const { duplicateMarket, deleteMarket } = useMarketActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteAndClose() {
    deleteMarket(savedMarket);
    onDeleted();
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('common.duplicate')}
        icon="content-copy"
        variant="secondary"
        isDisabled={hasChanges}
        style={styles.button}
        onPress={() => duplicateMarket(savedMarket)}
      />
      <Button
        label={t('common.delete')}
        icon="trash-can-outline"
        variant="danger"
        style={styles.button}
        onPress={hasChanges ? () => setIsConfirming(true) : deleteAndClose}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('marketEditor.deleteTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={deleteAndClose}
        onClose={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
