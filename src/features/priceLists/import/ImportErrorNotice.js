import { Notice } from '../../../components';
import {
  MAX_FILE_MEGABYTES,
  MAX_PRODUCT_ROWS,
} from '../../../domain/priceList';
import { useTextContext } from '../../../i18n';
import { useServices } from '../../../stores/AppContext';

/** `error.code` is a PriceListError's or the photo picker's. Any other error gets a general message. */
export function ImportErrorNotice({ error }) {
  const { t, format } = useTextContext();
  const { links } = useServices();
  const message = t(
    [
      `priceLists.import.errors.${error.code}`,
      'priceLists.import.errors.unreadable',
    ],
    {
      maxMegabytes: MAX_FILE_MEGABYTES,
      maxRows: format.formatNumber(MAX_PRODUCT_ROWS),
    },
  );
  const settingsAction = {
    label: t('scanner.denied.action'),
    onPress: () => links.openSystemSettings(),
  };
  return (
    <Notice
      tone="danger"
      message={message}
      action={error.code === 'permission' ? settingsAction : undefined}
    />
  );
}
