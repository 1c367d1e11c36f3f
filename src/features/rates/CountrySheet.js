import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CountryPicker, { Flag } from 'react-native-country-picker-modal';
import { OptionRow, Sheet } from '../../components';
import { useTheme } from '../../theme';

const ROW_HEIGHT = 58;
const FLAG_SIZE = 24;

const getIsoCode = country => (country === 'UK' ? 'GB' : country);

/**
 * The country picker inside the app's sheet, with the props of OptionSheet.
 * `withEmoji` is required on both library components: without it they download
 * flag images from a third-party host.
 */
export function CountrySheet({ options, value, onChange, ...sheetProps }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isoCodes = options.map(option => getIsoCode(option.value));
  // The picker fills its parent, so the sheet cannot take its height from it.
  const height = options.length * ROW_HEIGHT * fontScale;

  function selectCountry(country) {
    sheetProps.onClose();
    if (country !== value) {
      onChange(country);
    }
  }

  function renderCountry({ item: { cca2: isoCode } }) {
    const { value: country, ...rowProps } = options[isoCodes.indexOf(isoCode)];
    return (
      <OptionRow
        {...rowProps}
        leading={
          <Flag
            withEmoji
            withFlagButton
            countryCode={isoCode}
            flagSize={FLAG_SIZE}
          />
        }
        isSelected={country === value}
        onPress={() => selectCountry(country)}
      />
    );
  }

  return (
    <Sheet isScrollable={false} {...sheetProps}>
      <View style={[styles.picker, { height }]}>
        <CountryPicker
          withEmoji
          withModal={false}
          withCloseButton={false}
          countryCodes={isoCodes}
          preferredCountries={isoCodes}
          theme={{ backgroundColor: colors.card }}
          flatListProps={{
            role: 'radiogroup',
            'aria-label': sheetProps.title,
            renderItem: renderCountry,
            getItemLayout: undefined,
            ItemSeparatorComponent: null,
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { flexShrink: 1 } });
