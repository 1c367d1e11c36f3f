import { describeMode, MODES } from '../domain/pricing';
import { useTextContext } from '../i18n';
import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

/** Chooses stateside or direct import, and says what the choice charges. */
export function ModeControl({ market, value, onChange }) {
  const text = useTextContext();
  const options = MODES.map(mode => ({
    value: mode,
    label: describeMode(mode, market, text),
  }));
  return (
    <>
      <SegmentedControl
        label={text.t('build.mode')}
        options={options}
        value={value}
        onChange={onChange}
      />
      <AppText variant="caption" color="secondaryText">
        {text.t(`build.modeHints.${value}`)}
      </AppText>
    </>
  );
}
