import { useTranslation } from 'react-i18next';
import { Card, LabeledInput } from '../../../components';
import { ValidUntilInput } from './ValidUntilInput';

const MAX_NAME_LENGTH = 120;
const MAX_NOTE_LENGTH = 1000;

export function LetterheadCard({ form }) {
  const { t } = useTranslation();
  const { fields, updateFields } = form;
  return (
    <Card
      icon="card-account-details-outline"
      title={t('documents.sheet.letterhead')}
    >
      <LabeledInput
        label={t('documents.sheet.businessName')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        autoComplete="organization"
        value={form.businessName}
        onChange={form.setBusinessName}
      />
      <LabeledInput
        label={t('documents.sheet.customer')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        value={fields.customer}
        onChange={customer => updateFields({ customer })}
      />
      <ValidUntilInput
        value={fields.validUntil}
        onChange={validUntil => updateFields({ validUntil })}
      />
      <LabeledInput
        label={t('documents.note')}
        placeholder={t('documents.sheet.notePlaceholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={fields.note}
        onChange={note => updateFields({ note })}
      />
    </Card>
  );
}
