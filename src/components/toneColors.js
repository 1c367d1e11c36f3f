/** The colour tokens of each tone that a badge or a notice can have. */
export const TONE_COLORS = {
  neutral: { fill: 'muted', content: 'secondaryText' },
  accent: { fill: 'tint', content: 'accentText' },
  success: { fill: 'successTint', content: 'success' },
  warning: { fill: 'warningTint', content: 'warning' },
  danger: { fill: 'dangerTint', content: 'danger' },
};
