import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the user leaves a screen that has unsaved changes. Once
 * `isFinished` is true (after Save or Delete), it goes back without asking.
 */
export function DiscardGuard({ hasChanges, isFinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) =>
    setBlockedAction(data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
