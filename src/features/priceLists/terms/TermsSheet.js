import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormSheet,
  LabeledInput,
  OutletControl,
} from '../../../components';
import { TermsForm } from './TermsForm';

export const MAX_LIST_NAME_LENGTH = 80;

/** Edits the name and the terms of a saved list. `onSave` receives the changed list fields. */
export function TermsSheet({
  list,
  market,
  terms: savedTerms,
  onSave,
  onClose,
}) {
  const { t } = useTranslation();
  const [name, setName] = useState(list.name);
  const [initialTerms] = useState(savedTerms);
  const [terms, setTerms] = useState(initialTerms);

  function saveTerms() {
    onClose();
    onSave({ name: name.trim() || list.name, marketId: market.id, terms });
  }

  return (
    <FormSheet
      hasChanges={name !== list.name || terms !== initialTerms}
      isOpen
      title={t('priceLists.terms.edit')}
      footer={<Button label={t('common.save')} onPress={saveTerms} />}
      onClose={onClose}
    >
      <LabeledInput
        label={t('priceLists.listName')}
        maxLength={MAX_LIST_NAME_LENGTH}
        value={name}
        onChange={setName}
      />
      <OutletControl
        value={terms.outlet}
        onChange={outlet => setTerms({ ...terms, outlet })}
      />
      <TermsForm
        terms={terms}
        market={market}
        needsOrigin={list.rows.some(row => row.originCountry === null)}
        onEdit={setTerms}
      />
    </FormSheet>
  );
}
