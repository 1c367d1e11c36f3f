import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showTab, showToast } from '../../../components';
import {
  correctRow,
  createListBuild,
  isValidRow,
} from '../../../domain/priceList';
import { useStores } from '../../../stores/AppContext';

/** Returns `listActions(row)`, the menu of a priced row, and `saveRow(row, changes)`. */
export function useRowActions({ listId, terms, onEdit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();

  return useMemo(() => {
    function editRows(edit) {
      const { getList, saveList } = stores.priceLists.getState();
      const list = getList(listId);
      // An undo can arrive after the list was deleted.
      if (list) {
        saveList({ ...list, rows: edit(list.rows) });
      }
    }

    function saveRow(row, changes) {
      editRows(rows =>
        rows.map(other =>
          other.rowNumber === row.rowNumber
            ? correctRow(other, changes)
            : other,
        ),
      );
    }

    function removeRow(row) {
      editRows(rows => rows.filter(other => other.rowNumber !== row.rowNumber));
      const restoreRow = () =>
        editRows(rows =>
          [...rows, row].sort(
            (first, second) => first.rowNumber - second.rowNumber,
          ),
        );
      showToast({
        message: t('priceLists.rowRemoved', { number: row.rowNumber }),
        onUndo: restoreRow,
      });
    }

    function openBuild(row) {
      stores.build
        .getState()
        .openBuild({ ...createListBuild(terms, row), id: nanoid() });
    }

    const listBuildActions = row => [
      {
        title: t('priceLists.openAsBuild'),
        icon: 'calculator-variant-outline',
        onPress() {
          openBuild(row);
          showTab(navigation, 'Build');
        },
      },
      {
        title: t('priceLists.hitTarget'),
        icon: 'crosshairs',
        onPress() {
          openBuild(row);
          navigation.navigate('Target');
        },
      },
    ];

    const listActions = row => [
      ...(isValidRow(row) ? listBuildActions(row) : []),
      {
        title: t('priceLists.editRow'),
        icon: 'pencil-outline',
        onPress: () => onEdit(row),
      },
      {
        title: t('priceLists.removeRow'),
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () => removeRow(row),
      },
    ];

    return { listActions, saveRow };
  }, [listId, navigation, onEdit, stores, t, terms]);
}
