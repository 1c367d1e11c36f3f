import { normalizeOrigin } from '../../rates';
import { STEP_SCHEDULE_RULES } from '../stepScheduleRules';

/** Returns the goods that an amount entered for `build` applies to. Null matches all. */
export function getOverrideScope(schedule, build) {
  const isCustoms = STEP_SCHEDULE_RULES[schedule.kind]?.stage === 'customs';
  return {
    // Utah's handling charge is one amount for every case.
    category: schedule.kind === 'handling' ? null : build.category,
    originCountry: isCustoms
      ? (normalizeOrigin(build.originCountry) ?? 'none')
      : null,
  };
}

export function isOverrideInScope({ category, originCountry }, build) {
  return (
    (category === null || category === build.category) &&
    (originCountry === null ||
      originCountry === (normalizeOrigin(build.originCountry) ?? 'none'))
  );
}
