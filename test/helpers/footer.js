import { screen } from '@testing-library/react-native';

function readFigure(name) {
  const figure = screen.queryByRole('button', {
    name: new RegExp(`^Copy ${name} price, `),
  });
  return figure?.props.accessibilityLabel.split(', ')[1] ?? null;
}

/** Returns the Build footer's three figures as shown, each null if absent. */
export function readFooterPrices() {
  return ['case', 'bottle', '(shelf|list)'].map(readFigure);
}

export const NO_PRICES = [null, null, null];
