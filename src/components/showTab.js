import { StackActions } from '@react-navigation/native';

/** Closes the stacked screens and shows the tab called `tabName`. */
export function showTab(navigation, tabName) {
  navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName }));
}
