import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DiscardGuard,
  Notice,
  Screen,
} from '../../../components';
import { isMappingComplete, listColumns } from '../../../domain/priceList';
import { getMarketName } from '../../../domain/pricing';
import { useTextContext } from '../../../i18n';
import { TermsForm } from '../terms/TermsForm';
import { ColumnsCard } from './ColumnsCard';
import { DefaultsCard, areDefaultsValid } from './DefaultsCard';
import { getStatedCurrency, selectColumn } from './importDraft';
import { PriceCard } from './PriceCard';
import { SourceCard } from './SourceCard';

function CurrencyNotice({ draft: { mapping, supplier, terms }, market }) {
  const { t } = useTranslation();
  const statedCurrency = getStatedCurrency(mapping, market);
  const isOtherCurrency =
    statedCurrency &&
    mapping.currency !== '$' &&
    statedCurrency !== terms.buyCurrency;
  if (isOtherCurrency) {
    return (
      <Notice
        tone="warning"
        message={t('priceLists.import.currencyDiffers', {
          currency: statedCurrency,
        })}
      />
    );
  }
  const isAssumed =
    !statedCurrency && !supplier && terms.buyCurrency === market.currency;
  return isAssumed ? (
    <Notice
      tone="warning"
      message={t('priceLists.import.currencyAssumed', {
        currency: market.currency,
      })}
    />
  ) : null;
}

/** `onEdit` receives a function from the draft to the next draft. */
export function MappingStep({
  draft,
  layouts,
  context,
  notice,
  onEdit,
  onContinue,
}) {
  const text = useTextContext();
  const { t } = text;
  const { defaults, layout, mapping, terms } = draft;
  const mergeInto = key => fields =>
    onEdit(current => ({ ...current, [key]: { ...current[key], ...fields } }));
  const mappingProps = {
    columns: useMemo(() => listColumns(layout), [layout]),
    mapping,
    onSelectColumn: (field, columnIndex) =>
      onEdit(current => selectColumn(current, field, columnIndex, context)),
    onUpdateMapping: mergeInto('mapping'),
  };

  return (
    <Screen
      title={t('priceLists.import.mappingTitle')}
      subtitle={t('priceLists.import.steps.mapping', {
        market: getMarketName(context.market, text),
      })}
      footer={
        <Button
          label={t('priceLists.import.preview')}
          isDisabled={
            !isMappingComplete(mapping) || !areDefaultsValid(defaults)
          }
          onPress={onContinue}
        />
      }
    >
      {notice}
      <SourceCard
        draft={draft}
        layouts={layouts}
        context={context}
        onEdit={onEdit}
      />
      <PriceCard {...mappingProps} />
      <ColumnsCard {...mappingProps} />
      <Card icon="truck-outline" title={t('priceLists.terms.title')}>
        <CurrencyNotice draft={draft} market={context.market} />
        <TermsForm
          terms={terms}
          market={context.market}
          needsOrigin={mapping.columns.origin === null}
          onEdit={edit =>
            onEdit(current => ({ ...current, terms: edit(current.terms) }))
          }
        />
      </Card>
      <DefaultsCard defaults={defaults} onChange={mergeInto('defaults')} />
      <DiscardGuard hasChanges />
    </Screen>
  );
}
