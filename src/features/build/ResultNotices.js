import { Notice } from '../../components';
import { describeNotice } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

const INFORMATIVE_CODES = ['statePrice', 'stateMinimumPrice'];

export function ResultNotices({ result }) {
  const text = useTextContext();
  return result.notices?.map(notice => (
    <Notice
      key={notice.code}
      tone={INFORMATIVE_CODES.includes(notice.code) ? 'accent' : 'warning'}
      message={describeNotice(notice, text)}
    />
  ));
}
