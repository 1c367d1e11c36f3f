import { listScheduleRates, listSchedules } from '../../rates';
import { createBuildInMarket } from '../builds/createBuild';
import { CATEGORIES } from '../constants';
import { getOverrideScope } from '../plan/overrideScope';
import { isControlSchedule } from '../plan/planStateControl';
import { resolveRates, selectOfficialRates } from '../plan/resolveRates';

const LATEST_DATE = '9999-12-31';
// Within every control state's scope for wine, which starts above 16% in some.
const SAMPLE_ABV = { wine: '20', spirits: '40' };

function listScheduleInputs(schedule, { market, rateSet, date }) {
  const rates = listScheduleRates(rateSet, schedule.id);
  const isSharedByCategories =
    getOverrideScope(schedule, { category: 'wine' }).category === null;
  const categories = CATEGORIES.filter(category =>
    rates.some(rate => (rate.category ?? category) === category),
  );
  return (isSharedByCategories ? categories.slice(0, 1) : categories).map(
    category => {
      const build = createBuildInMarket(market, {
        id: 'sample',
        category,
        abv: SAMPLE_ABV[category],
      });
      const input = { build, market, rateSet, date };
      const defaultAmount =
        selectOfficialRates(schedule, input)?.[0]?.amount ?? null;
      const rate = resolveRates(schedule, input)?.[0];
      return {
        id: `${schedule.id}.${category}`,
        schedule,
        category: isSharedByCategories ? null : category,
        unit: schedule.unit,
        amount: rate?.sourceKind === 'user' ? rate.amount : null,
        defaultAmount,
        isRequired: defaultAmount === null,
        build,
      };
    },
  );
}

/** Returns the control-state constants that the user may, or must, enter for a market. */
export function listControlInputs(market, rateSet, date = LATEST_DATE) {
  return listSchedules(rateSet, market)
    .filter(isControlSchedule)
    .flatMap(schedule =>
      listScheduleInputs(schedule, { market, rateSet, date }),
    );
}
