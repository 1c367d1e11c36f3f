import { LabeledInput } from '../../components';
import { getMarketName } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

const MAX_NAME_LENGTH = 80;

/** Left empty, the name is that of the state or country of `market`. */
export function MarketNameInput({ market, value, onChange }) {
  const text = useTextContext();
  return (
    <LabeledInput
      label={text.t('markets.name')}
      value={value}
      placeholder={
        market
          ? getMarketName({ ...market, name: '' }, text)
          : text.t('common.optional')
      }
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      onChange={onChange}
    />
  );
}
