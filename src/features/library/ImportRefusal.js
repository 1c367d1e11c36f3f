import { useTranslation } from 'react-i18next';
import { Button, MessageView } from '../../components';
import { MAX_LIBRARY_MEGABYTES } from '../../domain/library/libraryFile';
import { usePickLibraryFile } from './usePickLibraryFile';

export function ImportRefusal({ refusal: { reason, sectionName } }) {
  const { t } = useTranslation();
  const pickLibraryFile = usePickLibraryFile();
  return (
    <MessageView
      icon="file-alert-outline"
      title={t(`library.import.refusals.${reason}.title`)}
      message={t(`library.import.refusals.${reason}.message`, {
        megabytes: MAX_LIBRARY_MEGABYTES,
        section: sectionName && t(`library.sections.${sectionName}`),
      })}
    >
      <Button
        variant="secondary"
        label={t('library.import.chooseAnother')}
        onPress={pickLibraryFile}
      />
    </MessageView>
  );
}
