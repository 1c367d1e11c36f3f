import { useNavigation } from '@react-navigation/native';
import { Button, MessageView, Notice } from '../../components';
import { useTextContext } from '../../i18n';
import { ImportChangesCard } from './ImportChangesCard';

const hasChanges = ({ added, changed }) => added.length + changed.length > 0;

export function ImportPreview({ preview }) {
  const { t, format } = useTextContext();
  const navigation = useNavigation();
  const changedSections = preview.sections.filter(hasChanges);
  return (
    <>
      {preview.isNewerSchema && (
        <Notice
          tone="warning"
          title={t('library.import.newerSchema.title')}
          message={t('library.import.newerSchema.message', {
            count: preview.skippedCount,
          })}
        />
      )}
      {changedSections.length > 0 ? (
        <Notice
          message={t('library.import.explanation', {
            date: format.formatDateTime(preview.exportedAt),
          })}
        />
      ) : (
        <MessageView
          icon="check-circle-outline"
          title={t('library.import.noChanges.title')}
          message={t('library.import.noChanges.message')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </MessageView>
      )}
      {changedSections.map(section => (
        <ImportChangesCard key={section.name} section={section} />
      ))}
    </>
  );
}
