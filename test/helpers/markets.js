import { act, screen } from '@testing-library/react-native';
import { pressControl } from './renderApp';

export const openMarketSelector = () => pressControl(/^Change market/);

/** Opens the editor of the build's market, from the Build tab. */
export async function openMarketEditor() {
  await openMarketSelector();
  await pressControl('Edit market');
}

/** Returns the market names on the Markets tab, in order. */
export function listMarketNames() {
  return screen
    .queryAllByRole('radio', { name: /^Price in / })
    .map(radio => radio.props.accessibilityLabel.replace('Price in ', ''));
}

/** Selects `title` in the context menu around the text `rowText`. */
export async function selectMenuAction(rowText, title) {
  let menu = screen.getByText(rowText);
  while (menu.props.testID !== 'contextMenu') {
    menu = menu.parent;
  }
  const { id } = menu.props.actions.find(action => action.title === title);
  await act(async () => menu.props.onSelect(id));
}
