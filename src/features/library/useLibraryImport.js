import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useStores } from '../../stores/AppContext';

const INITIAL_STATE = { preview: null, isApplying: false, hasFailed: false };

/** `preview` is null while `file` is being read. */
export function useLibraryImport(file) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library } = useStores();
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    let isCurrent = true;
    setState(INITIAL_STATE);
    library
      .getState()
      .previewImport(file)
      .catch(error => {
        console.warn(error);
        return { ok: false, reason: 'unreadable' };
      })
      .then(preview => isCurrent && setState({ ...INITIAL_STATE, preview }));
    return () => {
      isCurrent = false;
    };
  }, [file, library]);

  async function applyImport() {
    const { preview } = state;
    setState({ ...INITIAL_STATE, preview, isApplying: true });
    if (await library.getState().applyImport(preview)) {
      showToast({ message: t('library.import.applied') });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else {
      setState({ ...INITIAL_STATE, preview, hasFailed: true });
    }
  }

  return { ...state, applyImport };
}
