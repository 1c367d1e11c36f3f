import { useState } from 'react';
import { Button, PackInput, Sheet } from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { describePackError } from '../priceLists/rows/describeRowErrors';

function ManualPackForm({ onApply }) {
  const text = useTextContext();
  const { units, sizeMl } = useAppStore('build', state => state.build);
  const [pack, setPack] = useState({ units, sizeMl });
  const error = describePackError(pack, text);
  return (
    <>
      <PackInput {...pack} error={error} onChange={setPack} autoFocus />
      <Button
        label={text.t('scanner.setPack')}
        isDisabled={Boolean(error)}
        onPress={() => onApply(pack)}
      />
    </>
  );
}

export function ManualPackSheet({ onApply, ...sheetProps }) {
  const { t } = useTextContext();
  return (
    <Sheet title={t('scanner.typePack')} {...sheetProps}>
      <ManualPackForm onApply={onApply} />
    </Sheet>
  );
}
