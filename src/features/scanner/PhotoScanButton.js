import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, reportFailure, showToast } from '../../components';
import { useServices } from '../../stores/AppContext';
import { readPackFromPhoto } from './readPackFromPhoto';

/** Reads the pack from a saved photo, for a device whose camera cannot be used. */
export function PhotoScanButton({ onPack }) {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useNavigation();
  const [isReading, setIsReading] = useState(false);

  async function scanPhoto() {
    const photo = await services.files.pickPhoto({ source: 'library' });
    if (!photo) {
      return;
    }
    setIsReading(true);
    const pack = await readPackFromPhoto(photo, services);
    if (!pack) {
      showToast({ message: t('scanner.noPackInPhoto'), isError: true });
    } else if (navigation.isFocused()) {
      onPack(pack);
    }
  }

  return (
    <Button
      label={t('scanner.choosePhoto')}
      icon="image-outline"
      variant="secondary"
      isLoading={isReading}
      onPress={() =>
        scanPhoto()
          .catch(error => reportFailure(t('scanner.photoFailed'), error))
          .finally(() => setIsReading(false))
      }
    />
  );
}
