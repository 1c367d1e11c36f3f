import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../components';
import { useServices } from '../../stores/AppContext';
import { usePro } from '../pro';

/** Returns a function that lets the user pick a file and opens its preview. */
export function usePickLibraryFile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const { requirePro } = usePro();

  return async function pickLibraryFile() {
    if (!requirePro('libraryImport')) {
      return;
    }
    try {
      const file = await files.pickFile({ kind: 'library' });
      if (file) {
        navigation.navigate('LibraryImport', { file });
      }
    } catch (error) {
      reportFailure(t('library.import.pickFailed'), error);
    }
  };
}
