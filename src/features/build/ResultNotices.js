import { Notice } from '../../components';
import { describeNotice } from '../../domain/pricing';
import { useTextContext } from '../../i18n';

const INFORMATIVE_CODES = ['statePrice', 'stateMinimumPrice'];

export const isWarning = notice => !INFORMATIVE_CODES.includes(notice.code);

export function ResultNotices({ notices }) {
  const text = useTextContext();
  return notices.map(notice => (
    <Notice
      key={notice.code}
      tone={isWarning(notice) ? 'warning' : 'accent'}
      message={describeNotice(notice, text)}
    />
  ));
}
