import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DISCOUNTS } from '../domain/pricing';
import { spacing, useLayout } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { DecimalInput } from './DecimalInput';
import { InputAction } from './InputAction';

/** Edits a list of percentages. `errors[index]` is that discount's message. */
export function DiscountsInput({ discounts, errors = [], onChange }) {
  const { t } = useTranslation();
  const { isLargeText } = useLayout();
  const [addedIndex, setAddedIndex] = useState(null);

  function addDiscount() {
    setAddedIndex(discounts.length);
    onChange([...discounts, null]);
  }

  function changeDiscount(index, value) {
    onChange(
      discounts.map((other, otherIndex) =>
        otherIndex === index ? value : other,
      ),
    );
  }

  function removeDiscount(index) {
    onChange(discounts.filter((_, otherIndex) => otherIndex !== index));
  }

  return (
    <View style={styles.row}>
      <View
        style={discounts.length > 0 ? styles.labelAbove : styles.labelBeside}
      >
        <AppText variant="label" color="secondaryText">
          {t('product.discounts')}
        </AppText>
      </View>
      {discounts.map((discount, index) => (
        <DecimalInput
          key={index}
          label={t('product.discountNumber', { number: index + 1 })}
          isLabelHidden
          value={discount}
          error={errors[index]}
          autoFocus={index === addedIndex}
          onChange={value => changeDiscount(index, value)}
          style={isLargeText ? styles.largeInput : styles.input}
          accessory={
            <>
              <AppText variant="caption" color="secondaryText">
                %
              </AppText>
              <InputAction
                icon="close"
                color="secondaryText"
                label={t('product.removeDiscount', { number: index + 1 })}
                onPress={() => removeDiscount(index)}
              />
            </>
          }
        />
      ))}
      {discounts.length < MAX_DISCOUNTS && (
        <Button
          label={t('common.add')}
          aria-label={t('product.addDiscount')}
          icon="plus"
          variant="secondary"
          isCompact
          onPress={addDiscount}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  labelAbove: { width: '100%', marginBottom: -2 },
  labelBeside: { alignSelf: 'center' },
  input: { width: 102 },
  largeInput: { width: 160 },
});
