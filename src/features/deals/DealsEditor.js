import {
  Button,
  Card,
  Columns,
  LabeledFigures,
  MessageView,
  Notice,
  RateBadge,
  showToast,
} from '../../components';
import { MAX_DEALS } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore, useStores } from '../../stores/AppContext';
import { formatPrices, listPriceLabels } from '../build/describeBuild';
import { NoPriceView } from '../build/NoPriceView';
import { useUpdateBuild } from '../build/useBuildField';
import { DealCard } from './DealCard';

const BLANK_DEAL = { minCases: null, discountPerCase: null };

export function DealsEditor() {
  const { t, format } = useTextContext();
  const updateBuild = useUpdateBuild();
  const { input, result } = useAppStore('pricing');
  const { id: buildId, deals, outlet } = input.build;
  const { build: buildStore } = useStores();

  function changeDeal(index, deal) {
    updateBuild({
      deals: deals.map((other, otherIndex) =>
        otherIndex === index ? deal : other,
      ),
    });
  }

  function restoreDeals() {
    const { build } = buildStore.getState();
    if (build.id === buildId && build.marketCurrency === result.currency) {
      updateBuild({ deals });
    }
  }

  function removeDeal(index) {
    updateBuild({
      deals: deals.filter((_, otherIndex) => otherIndex !== index),
    });
    showToast({
      message: t('deals.removed'),
      onUndo: restoreDeals,
    });
  }

  if (!result.ok) {
    return <NoPriceView icon="tag-outline" result={result} />;
  }

  const addButton = deals.length < MAX_DEALS && (
    <Button
      label={t('deals.add')}
      icon="plus"
      variant={deals.length === 0 ? 'primary' : 'secondary'}
      onPress={() => updateBuild({ deals: [...deals, BLANK_DEAL] })}
    />
  );
  if (deals.length === 0) {
    return (
      <MessageView
        icon="tag-outline"
        title={t('deals.empty.title')}
        message={t('deals.empty.message')}
      >
        {addButton}
      </MessageView>
    );
  }

  return (
    <>
      <Card
        icon="package-variant-closed"
        title={t('deals.regularPrice')}
        accessory={<RateBadge badge={result.badge} />}
      >
        <LabeledFigures
          labels={listPriceLabels(outlet, t)}
          figures={formatPrices(result, result.currency, format)}
          mainVariant="title"
        />
      </Card>
      <Columns>
        {deals.map((deal, index) => (
          <DealCard
            key={index}
            deal={deal}
            index={index}
            pricedDeal={result.deals[index]}
            currency={result.currency}
            outlet={outlet}
            onChange={nextDeal => changeDeal(index, nextDeal)}
            onRemove={() => removeDeal(index)}
          />
        ))}
        {addButton}
      </Columns>
      <Notice message={t('deals.rule')} />
    </>
  );
}
