import { PALETTES } from './palettes';

const FOOTER_COLORS = {
  onFooter: '#FFFFFF',
  onFooterSecondary: '#C3CCDC',
  footerBorder: 'rgba(255, 255, 255, 0.14)',
};

const NEUTRAL_COLORS = {
  light: {
    background: '#F5F7FB',
    card: '#FFFFFF',
    border: '#E8EDF5',
    muted: '#F1F5F9',
    raised: '#FFFFFF',
    text: '#0F172A',
    secondaryText: '#5B6B82',
    inputFill: '#F8FAFC',
    inputBorder: '#DDE5F0',
    danger: '#B91C1C',
    dangerTint: '#FEF2F2',
    warning: '#92400E',
    warningTint: '#FEF3C7',
    success: '#047857',
    successTint: '#ECFDF5',
    switchTrack: '#8794A8',
    backdrop: 'rgba(15, 23, 42, 0.48)',
    shadow: 'rgba(15, 23, 42, 0.06)',
  },
  dark: {
    background: '#0B1120',
    card: '#151E31',
    border: '#222E47',
    muted: '#1E2940',
    raised: '#0F1729',
    text: '#F1F5F9',
    secondaryText: '#9AA8BF',
    inputFill: '#0F1729',
    inputBorder: '#2A3754',
    danger: '#FCA5A5',
    dangerTint: '#3B1820',
    warning: '#FCD34D',
    warningTint: '#3A2C10',
    success: '#6EE7B7',
    successTint: '#0E3029',
    switchTrack: '#5B6B82',
    backdrop: 'rgba(2, 6, 23, 0.72)',
    shadow: 'rgba(0, 0, 0, 0.24)',
  },
};

const CHART_COLORS = {
  chartProduct: '#6366F1',
  chartFreight: '#0EA5E9',
  chartTax: '#F59E0B',
  chartWholesale: '#14B8A6',
  chartState: '#84CC16',
  chartRetail: '#94A3B8',
  chartSalesTax: '#EC4899',
};

export const DEFAULT_THEME_ID = 'indigo';

function findPalette(themeId) {
  return PALETTES.find(palette => palette.id === themeId);
}

/** Returns the theme to draw: the default if `themeId` is unknown or locked. */
export function getAvailableThemeId(themeId, isPro) {
  const palette = findPalette(themeId);
  return palette && (isPro || !palette.isPro) ? themeId : DEFAULT_THEME_ID;
}

/** Returns every colour token of `themeId` in the 'light' or 'dark' scheme. */
export function getColors(themeId, scheme) {
  return {
    ...NEUTRAL_COLORS[scheme],
    ...FOOTER_COLORS,
    ...CHART_COLORS,
    ...findPalette(themeId)[scheme],
  };
}
