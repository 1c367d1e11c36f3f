import { useTranslation } from 'react-i18next';
import { InputAction } from './InputAction';
import { LabeledInput } from './LabeledInput';

export function SearchInput({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <LabeledInput
      label={label}
      isLabelHidden
      placeholder={label}
      icon="magnify"
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      accessory={
        value !== '' && (
          <InputAction
            icon="close-circle"
            color="secondaryText"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
