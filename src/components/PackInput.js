import { useTranslation } from 'react-i18next';
import { parsePack } from '../domain/priceList';
import { useFormat } from '../i18n';
import { LabeledInput } from './LabeledInput';
import { useDraftText } from './useDraftText';

const getPackKey = ({ units, sizeMl }) => `${units}×${sizeMl}`;

/**
 * A text input for pack notation such as 6x75cl. `onChange` receives
 * `{ units, sizeMl }`, each null while the text does not state it.
 */
export function PackInput({ units, sizeMl, onChange, error, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isComplete = units !== null && sizeMl !== null;
  const getPackText = () =>
    isComplete ? format.formatPack({ units, sizeMl }) : '';
  const packKey = getPackKey({ units, sizeMl });
  const [text, setText] = useDraftText(packKey, getPackText);

  function changeText(nextText) {
    const parsedPack = parsePack(nextText, { isSizeColumn: true });
    const pack = {
      units: parsedPack.units ?? null,
      sizeMl: parsedPack.sizeMl ?? null,
    };
    setText(nextText, getPackKey(pack));
    onChange(pack);
  }

  return (
    <LabeledInput
      label={t('product.pack')}
      value={text}
      onChange={changeText}
      onBlur={() => isComplete && setText(getPackText(), packKey)}
      placeholder={format.formatPack({ units: 12, sizeMl: 750 })}
      error={isComplete ? error : t('product.packIncomplete')}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...props}
    />
  );
}
