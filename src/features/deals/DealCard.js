import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Card,
  DecimalInput,
  IconButton,
  InputRow,
  LabeledFigures,
  LabeledInput,
  ListRow,
  Notice,
} from '../../components';
import { describeError } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { spacing } from '../../theme';
import { formatPrices, listPriceLabels } from '../build/describeBuild';

const MAX_CASE_COUNT_LENGTH = 6;

function parseCaseCount(typedText) {
  const digits = typedText.trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : { invalidText: typedText };
}

function DealPrices({ pricedDeal, currency, outlet }) {
  const { t, format } = useTextContext();
  const { marginPercent, marginPerCase, isBelowCost } = pricedDeal;
  if (pricedDeal.isSuperseded) {
    return <Notice tone="warning" message={t('deals.superseded')} />;
  }
  return (
    <>
      <LabeledFigures
        labels={listPriceLabels(outlet, t)}
        figures={formatPrices(pricedDeal, currency, format)}
        mainVariant="title"
      />
      <View style={styles.margin}>
        {marginPercent === null ? (
          <ListRow
            title={t('deals.marginLeft')}
            caption={t('deals.noMargin')}
          />
        ) : (
          <ListRow
            title={t('deals.marginLeft')}
            badge={
              isBelowCost && (
                <Badge tone="danger" label={t('deals.belowCost')} />
              )
            }
            value={format.formatPercent(marginPercent, { maxDecimals: 1 })}
            valueCaption={`${format.formatMoney(marginPerCase, currency)} ${t('common.perCase')}`}
          />
        )}
      </View>
    </>
  );
}

/** Edits the deal at `index`. `pricedDeal` is its part of the pricing result. */
export function DealCard({
  deal,
  index,
  pricedDeal,
  currency,
  outlet,
  onChange,
  onRemove,
}) {
  const text = useTextContext();
  const { t } = text;
  const number = index + 1;
  const errors = pricedDeal.errors ?? [];
  const isBlank = deal.minCases === null && deal.discountPerCase === null;

  function describeFieldError(fieldName) {
    const error = errors.find(({ field }) => field.endsWith(fieldName));
    if (!error || isBlank) {
      return undefined;
    }
    const isInvalidCount =
      fieldName === 'minCases' && error.code === 'notANumber';
    return describeError(
      isInvalidCount ? { ...error, code: 'notAnInteger' } : error,
      text,
    );
  }

  return (
    <Card
      icon="tag-outline"
      title={t('deals.deal', { number })}
      accessory={
        <IconButton
          icon="trash-can-outline"
          variant="plain"
          label={t('deals.remove', { number })}
          onPress={onRemove}
        />
      }
    >
      <InputRow>
        <LabeledInput
          label={t('deals.minCases')}
          aria-label={`${t('deals.deal', { number })}: ${t('deals.minCases')}`}
          value={deal.minCases?.invalidText ?? String(deal.minCases ?? '')}
          error={describeFieldError('minCases')}
          suffix={t('deals.cases')}
          inputMode="numeric"
          inputAccessoryViewButtonLabel={t('common.done')}
          maxLength={MAX_CASE_COUNT_LENGTH}
          selectTextOnFocus
          onChange={typedText =>
            onChange({ ...deal, minCases: parseCaseCount(typedText) })
          }
        />
        <DecimalInput
          label={t('deals.discount')}
          aria-label={`${t('deals.deal', { number })}: ${t('deals.discount')}`}
          currency={currency}
          value={deal.discountPerCase}
          error={describeFieldError('discountPerCase')}
          suffix={t('common.perCase')}
          onChange={discountPerCase => onChange({ ...deal, discountPerCase })}
        />
      </InputRow>
      {pricedDeal.ok && (
        <DealPrices
          pricedDeal={pricedDeal}
          currency={currency}
          outlet={outlet}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  margin: { marginBottom: -spacing.md },
});
