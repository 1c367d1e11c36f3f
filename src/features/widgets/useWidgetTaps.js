import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showTab } from '../../components';
import { useServices } from '../../stores/AppContext';

const WIDGET_URL = 'shelfward://build';

/** Shows Build when a widget is tapped. A cold start opens there by itself. */
export function useWidgetTaps() {
  const { links } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      links.subscribeToUrls(url => {
        if (url === WIDGET_URL) {
          showTab(navigation, 'Build');
        }
      }),
    [links, navigation],
  );
}
