import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { BuildExportSheet } from '../documents/BuildExportSheet';

export function BuildExportButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="export-variant"
        variant="accent"
        label={t('build.share')}
        onPress={() => setIsOpen(true)}
      />
      <BuildExportSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
