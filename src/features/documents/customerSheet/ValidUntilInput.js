import { Button, ChoiceInput, Sheet } from '../../../components';
import { useTextContext } from '../../../i18n';
import { useAppStore } from '../../../stores/AppContext';
import { MonthCalendar } from './MonthCalendar';

function CalendarSheet({ value, onChange, ...sheetProps }) {
  const { t } = useTextContext();
  const today = useAppStore('calendar', state => state.today);

  function selectDate(date) {
    sheetProps.onClose();
    onChange(date);
  }

  return (
    <Sheet {...sheetProps}>
      <MonthCalendar value={value} minDate={today} onChange={selectDate} />
      {value && (
        <Button
          variant="neutral"
          label={t('documents.sheet.clearDate')}
          onPress={() => selectDate(null)}
        />
      )}
    </Sheet>
  );
}

/** `value` is a YYYY-MM-DD date from today on, or null. */
export function ValidUntilInput({ value, onChange }) {
  const { t, format } = useTextContext();
  return (
    <ChoiceInput
      label={t('documents.customer.validUntil')}
      placeholder={t('documents.sheet.noDate')}
      options={value ? [{ value, label: format.formatDate(value) }] : []}
      value={value}
      onChange={onChange}
      SheetComponent={CalendarSheet}
    />
  );
}
