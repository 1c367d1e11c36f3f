import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

/** Tells the user what happened to the saved market during the edit. */
export function DraftNotices({ editor }) {
  const { t } = useTranslation();
  if (!editor.savedMarket) {
    return <Notice tone="warning" message={t('marketEditor.removed')} />;
  }
  return (
    editor.hasConflict && (
      <Notice
        tone="warning"
        message={t('marketEditor.conflict')}
        action={{
          label: t('marketEditor.useSaved'),
          onPress: editor.discardChanges,
        }}
      />
    )
  );
}
