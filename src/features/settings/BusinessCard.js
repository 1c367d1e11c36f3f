import { useTranslation } from 'react-i18next';
import { Card, LabeledInput } from '../../components';
import { useSetting } from './useSetting';

export function BusinessCard() {
  const { t } = useTranslation();
  const [businessName, setBusinessName] = useSetting('businessName');
  return (
    <Card icon="storefront-outline" title={t('settings.business')}>
      <LabeledInput
        label={t('settings.names.businessName')}
        hint={t('settings.businessNameHint')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoComplete="organization"
        value={businessName}
        onChange={setBusinessName}
      />
    </Card>
  );
}
