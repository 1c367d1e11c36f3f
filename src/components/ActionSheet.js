import { View } from 'react-native';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

/** `actions` are `{ title, caption, icon, badge, isDestructive, onPress }`. */
export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(({ isDestructive, onPress, ...rowProps }, index) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            titleColor={isDestructive ? 'danger' : 'text'}
            hasDivider={index > 0}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
