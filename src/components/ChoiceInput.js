import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { InputFrame } from './InputFrame';
import { OptionSheet } from './OptionSheet';
import { Touchable } from './Touchable';

/** An input whose `options`, each `{ value, label, caption }`, open in a sheet. */
export function ChoiceInput({
  label,
  options,
  value,
  onChange,
  placeholder,
  SheetComponent = OptionSheet,
  ...frameProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('common.choose');
  return (
    <InputFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText
          variant={selectedOption ? 'heading' : 'body'}
          color={selectedOption ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" color="secondaryText" />
      </Touchable>
      <SheetComponent
        isOpen={isOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
});
