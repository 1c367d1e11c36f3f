import { useNavigation } from '@react-navigation/native';
import { Button, MessageView, showTab } from '../../components';
import { useTextContext } from '../../i18n';
import { describeNoPrice } from './describeNoPrice';
import { ProLockedView } from '../pro';

/** Says why the current build's `result` has no price, and leads to the fix. */
export function NoPriceView({ icon, result }) {
  const text = useTextContext();
  const navigation = useNavigation();
  if (result.needsPro) {
    return <ProLockedView feature="controlStates" />;
  }
  return (
    <MessageView
      icon={icon}
      title={text.t('trading.noPrice.title')}
      message={describeNoPrice(result, text)}
    >
      <Button
        label={text.t('trading.noPrice.action')}
        onPress={() => showTab(navigation, 'Build')}
      />
    </MessageView>
  );
}
