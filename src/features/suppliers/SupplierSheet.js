import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  AppText,
  Button,
  OptionRow,
  SearchInput,
  Sheet,
} from '../../components';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { useBuildValue, useUpdateBuild } from '../build/useBuildField';
import { describeSupplierTerms } from './describeSupplierTerms';
import { useSupplierActions } from './useSupplierActions';
import { useSupplierSearch } from './useSupplierSearch';

function SupplierOptions({ onClose }) {
  const text = useTextContext();
  const { t } = text;
  const supplierId = useBuildValue('supplierId');
  const updateBuild = useUpdateBuild();
  const { applySupplier } = useSupplierActions();
  const { query, setQuery, hasSuppliers, isSearchable, matches } =
    useSupplierSearch();

  if (!hasSuppliers) {
    return (
      <AppText color="secondaryText">{t('suppliers.empty.message')}</AppText>
    );
  }
  return (
    <>
      {isSearchable && (
        <SearchInput
          label={t('common.search')}
          value={query}
          onChange={setQuery}
        />
      )}
      {matches.length === 0 && (
        <AppText color="secondaryText">{t('common.noMatches')}</AppText>
      )}
      <View role="radiogroup" aria-label={t('suppliers.title')}>
        {matches.map(supplier => (
          <OptionRow
            key={supplier.id}
            label={supplier.name}
            caption={describeSupplierTerms(supplier, text)}
            isSelected={supplier.id === supplierId}
            onPress={() => {
              onClose();
              applySupplier(supplier);
            }}
          />
        ))}
        {Boolean(supplierId) && (
          <OptionRow
            label={t('suppliers.none')}
            caption={t('suppliers.noneCaption')}
            isSelected={false}
            onPress={() => {
              onClose();
              updateBuild({ supplierId: null });
            }}
          />
        )}
      </View>
    </>
  );
}

export function SupplierSheet({ isOpen, onClose }) {
  const { t } = useTextContext();
  const navigation = useNavigation();
  const hasSuppliers = useAppStore(
    'suppliers',
    state => state.suppliers.length > 0,
  );

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('suppliers.sheetTitle')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('suppliers.new')}
            icon="plus"
            variant={hasSuppliers ? 'secondary' : 'primary'}
            onPress={() => openScreen('SupplierEditor', { isForBuild: true })}
          />
          {hasSuppliers && (
            <Button
              label={t('suppliers.manage')}
              variant="plain"
              onPress={() => openScreen('Suppliers')}
            />
          )}
        </>
      }
    >
      <SupplierOptions onClose={onClose} />
    </Sheet>
  );
}
