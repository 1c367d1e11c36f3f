import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';

/** Explains the mark on default values, if any of `rows` has one. */
export function DefaultsLegend({ rows, terms }) {
  const { t } = useTranslation();
  const { originCountry } = terms;
  const hasDefaults = useMemo(
    () =>
      rows.some(
        row =>
          row.defaultedFields.length > 0 ||
          (originCountry && !row.originCountry),
      ),
    [originCountry, rows],
  );
  return hasDefaults ? (
    <AppText variant="caption" color="warning">
      {t('priceLists.defaultsLegend')}
    </AppText>
  ) : null;
}
