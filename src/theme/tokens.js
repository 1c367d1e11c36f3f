export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };

export const radii = { badge: 8, control: 12, card: 18, sheet: 24 };

export const sizes = {
  touchTarget: 44,
  input: 46,
  readableWidth: 720,
  dialogWidth: 520,
  sideColumnWidth: 300,
};

const tabular = { fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontSize: 28, fontWeight: '800', letterSpacing: -0.5, ...tabular },
  title: { fontSize: 20, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 16, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '700' },
  figure: { fontSize: 15, fontWeight: '700', textAlign: 'right', ...tabular },
  body: { fontSize: 15, fontWeight: '400', ...tabular },
  caption: { fontSize: 13, fontWeight: '500', ...tabular },
  action: { fontSize: 13, fontWeight: '700' },
  label: {
    fontSize: 11,
    fontWeight: '700',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  small: { fontSize: 11, fontWeight: '700' },
  footnote: { fontSize: 11, fontWeight: '400' },
};
