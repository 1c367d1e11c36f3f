import { AppText } from '../../../components';

const DEFAULT_MARK = '*';

/** One value of a row. A default has a colour and a mark, so colour is not the only signal. */
export function RowValue({ value, color = 'secondaryText', ...props }) {
  return (
    <AppText
      variant="caption"
      color={value.isDefault ? 'warning' : color}
      {...props}
    >
      {value.text}
      {value.isDefault && DEFAULT_MARK}
    </AppText>
  );
}
