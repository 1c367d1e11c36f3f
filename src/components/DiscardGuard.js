import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before the user leaves a screen that has unsaved changes. Once
 * `isFinished` is true (after Save or Delete), it goes back without asking.
 */
export function DiscardGuard({ hasChanges, isFinished }) {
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
    <DiscardSheet
      isOpen={blockedAction !== null}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
