import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { useAppStore } from '../../stores/AppContext';
import { createStylesHook, radii, spacing } from '../../theme';
import { useBuildValue } from '../build/useBuildField';
import { ProBadge, usePro } from '../pro';
import { SupplierSheet } from './SupplierSheet';

/** Shows the build's supplier, and opens the sheet that applies another. */
export function SupplierInput() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isPro, requirePro } = usePro();
  const [isOpen, setIsOpen] = useState(false);
  const supplierId = useBuildValue('supplierId');
  const supplierName = useAppStore(
    'suppliers',
    ({ suppliers }) => suppliers.find(({ id }) => id === supplierId)?.name,
  );
  const valueText = supplierName ?? t('common.choose');

  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {t('suppliers.supplier')}
      </AppText>
      <Touchable
        aria-label={[
          `${t('suppliers.supplier')}: ${valueText}`,
          !isPro && t('pro.badge'),
        ]
          .filter(Boolean)
          .join(', ')}
        onPress={() => setIsOpen(requirePro('suppliers'))}
        style={styles.button}
      >
        <AppText variant="action" numberOfLines={1} style={styles.value}>
          {valueText}
        </AppText>
        <ProBadge />
        <Icon name="chevron-down" size={18} color="secondaryText" />
      </Touchable>
      <SupplierSheet
        isOpen={isOpen && isPro}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  value: { flexShrink: 1 },
}));
