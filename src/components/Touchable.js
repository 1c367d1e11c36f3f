import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../theme';

/** The base of every control: a 44 pt target with pressed and hover states. */
export function Touchable({ role = 'button', isDisabled, style, ...props }) {
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={({ pressed }) => [
        styles.target,
        style,
        isHovered && styles.hovered,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    cursor: 'pointer',
  },
  hovered: { opacity: 0.86 },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45, cursor: 'auto' },
});
