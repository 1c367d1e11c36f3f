import { NavigationContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSheetStack } from './SheetHost';
import { SheetPanel } from './SheetPanel';

function SheetPortal(props) {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const showSheet = useSheetStack(state => state.showSheet);
  const removeSheet = useSheetStack(state => state.removeSheet);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeSheet(id);
  }, [id, removeSheet]);

  useLayoutEffect(() => {
    const element = (
      <NavigationContext value={navigation}>
        <SheetPanel {...props} />
      </NavigationContext>
    );
    showSheet({ id, element, onClose: props.onClose });
  });

  return null;
}

/**
 * A bottom sheet on a phone and a dialog on a wide window. Its children mount
 * under `SheetHost` while it is open, so they see only app-level contexts and
 * the screen's navigation.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <SheetPortal {...props} /> : null;
}
