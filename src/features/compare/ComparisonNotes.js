import { Notice } from '../../components';
import {
  describeNotice,
  describeUpcomingChange,
  getMarketName,
  getUpcomingChanges,
} from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';

function listMarketNotes({ market, build, result }, { rateSet, date }, text) {
  const priceContext = { currency: market.currency, outlet: build.outlet };
  return [
    ...result.notices.map(notice => describeNotice(notice, text)),
    ...getUpcomingChanges({ build, market, rateSet, date }).map(change =>
      describeUpcomingChange(change, priceContext, text),
    ),
  ].map(note => `${getMarketName(market, text)}: ${note}`);
}

/** Says what the prices include, and what qualifies or will change each one. */
export function ComparisonNotes({ rows, outlet }) {
  const text = useTextContext();
  const rateSet = useAppStore('rates', state => state.rateSet);
  const date = useAppStore('calendar', state => state.today);
  const notes = [
    text.t(`compare.taxNote.${outlet}`),
    ...rows
      .filter(({ result }) => result.ok)
      .flatMap(row => listMarketNotes(row, { rateSet, date }, text)),
  ];
  return <Notice message={notes.join('\n\n')} />;
}
