import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components';
import { ProBadge, usePro } from '../pro';
import { PRO_FEATURE_ICONS } from '../pro/proFeatures';

const TOOLS = [
  { feature: 'customerSheets', routeName: 'CustomerSheet' },
  { feature: 'suppliers', routeName: 'Suppliers' },
];

export function ListToolsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, requirePro } = usePro();
  return (
    <Card isList>
      {TOOLS.map(({ feature, routeName }, index) => (
        <ListRow
          key={feature}
          icon={PRO_FEATURE_ICONS[feature]}
          title={t(`priceLists.tools.${feature}.title`)}

          caption={t(`priceLists.tools.${feature}.caption`)}
          badge={!isPro && <ProBadge />}
          hasChevron
          hasDivider={index > 0}
          onPress={() => requirePro(feature) && navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}
