import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton } from '../../../components';
import { PriceListExportSheet } from '../../documents/PriceListExportSheet';
import { useDeleteList } from '../useDeleteList';

export function ListHeaderActions({ list, onEditTerms }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteList = useDeleteList();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    {
      title: t('priceLists.terms.edit'),
      icon: 'tune-variant',
      onPress: onEditTerms,
    },
    {
      title: t('priceLists.tools.customerSheets.title'),
      icon: 'file-account-outline',
      onPress: () => navigation.navigate('CustomerSheet', { listId: list.id }),
    },
    {
      title: t('priceLists.deleteList'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress() {
        navigation.goBack();
        deleteList(list);
      },
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('priceLists.moreActions')}
        onPress={() => setOpenSheet('actions')}
      />
      <IconButton
        icon="export-variant"
        variant="accent"
        label={t('priceLists.export')}
        onPress={() => setOpenSheet('export')}
      />
      <ActionSheet
        isOpen={openSheet === 'actions'}
        title={list.name}
        actions={actions}
        onClose={closeSheet}
      />
      <PriceListExportSheet
        isOpen={openSheet === 'export'}
        listId={list.id}
        onClose={closeSheet}
      />
    </>
  );
}
