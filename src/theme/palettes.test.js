import { getColors } from './colors';
import { PALETTES } from './palettes';

const MINIMUM_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'muted', 'raised', 'inputFill', 'tint'];

// Each text colour, with the fills that it is drawn on.
const FILLS_BY_TEXT_COLOR = {
  text: SURFACES,
  secondaryText: SURFACES,
  accentText: SURFACES,
  onAccent: ['accentFill'],
  onFooter: ['footer'],
  onFooterSecondary: ['footer'],
  footerAccent: ['footer'],
  danger: ['card', 'background', 'dangerTint'],
  warning: ['card', 'background', 'warningTint'],
  success: ['card', 'background', 'successTint'],
};

/** Relative luminance as WCAG 2.2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexPair => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('there are three free themes and eleven Pro themes', () => {
  expect(PALETTES.filter(({ isPro }) => !isPro)).toHaveLength(3);
  expect(PALETTES.filter(({ isPro }) => isPro)).toHaveLength(11);
});

test.each(
  PALETTES.flatMap(({ id }) => [
    [id, 'light'],
    [id, 'dark'],
  ]),
)('all text in %s %s has a contrast of at least 4.5', (themeId, scheme) => {
  const colors = getColors(themeId, scheme);
  const failingPairs = Object.entries(FILLS_BY_TEXT_COLOR)
    .flatMap(([textColor, fills]) =>
      fills.map(fill => ({
        textColor,
        fill,
        contrast: getContrast(colors[textColor], colors[fill]),
      })),
    )
    .filter(({ contrast }) => contrast < MINIMUM_CONTRAST);
  expect(failingPairs).toEqual([]);
});
