import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A button inside an input's box, passed as its `accessory`. */
export function InputAction({
  icon,
  text,
  label = text,
  color = 'accentText',
  ...props
}) {
  return (
    <Touchable aria-label={label} style={styles.action} {...props}>
      {icon && <Icon name={icon} size={text ? 16 : 21} color={color} />}
      {text ? (
        <AppText variant="action" color={color}>
          {text}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
