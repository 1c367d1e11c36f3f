import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { deleteTemporaryFile } from '../../storage/deleteTemporaryFile';
import { useServices } from '../../stores/AppContext';
import { usePro } from '../pro';
import { getDropTarget } from './getDropTarget';

/** Opens the import that fits a file dropped on the window. */
export function useFileDrops() {
  const { t } = useTranslation();
  const { fileDrops, files } = useServices();
  const navigation = useNavigation();
  const { requirePro } = usePro();

  const importFile = useEffectEvent(file => {
    const target = getDropTarget(file.name);
    if (target && requirePro(target.proFeature)) {
      const params = { [target.paramName]: file };
      navigation.dispatch(StackActions.push(target.route, params));
      return;
    }
    if (!target) {
      const message = t('desktop.unsupportedDrop', { name: file.name });
      showToast({ message, isError: true });
    }
    deleteTemporaryFile(files, file.uri);
  });

  const reportFailure = useEffectEvent(() =>
    showToast({ message: t('desktop.dropFailed'), isError: true }),
  );

  useEffect(
    () =>
      fileDrops.subscribeToDrops(
        file => importFile(file),
        () => reportFailure(),
      ),
    [fileDrops],
  );
}
