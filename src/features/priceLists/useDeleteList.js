import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { useStores } from '../../stores/AppContext';

/** Returns a function that deletes a list and offers to undo that. */
export function useDeleteList() {
  const { t } = useTranslation();
  const { priceLists } = useStores();
  return list => {
    const { deleteList, saveList } = priceLists.getState();
    deleteList(list.id);
    showToast({
      message: t('priceLists.deleted', { name: list.name }),
      onUndo: () => saveList(list),
    });
  };
}
