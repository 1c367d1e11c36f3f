import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

function PanelButton({ label, role = 'button', isChecked, onPress }) {
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        isChecked && styles.checkedButton,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.buttonText, isChecked && styles.checkedText]}>
        {label}
      </Text>
    </Pressable>
  );
}

function PanelGroup({ label, role, children }) {
  return (
    <View style={styles.group}>
      <Text style={styles.groupLabel}>{label}</Text>
      <View role={role} aria-label={label} style={styles.buttons}>
        {children}
      </View>
    </View>
  );
}

/** Switches the stand-ins between their outcomes, outside the app's screens. */
export function DevPanel({ controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const registry = useStore(controls.store);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open stand-ins"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
      >
        <View style={styles.grip} />
      </Pressable>
    );
  }

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          Stand-ins
        </Text>
        <PanelButton label="Close" onPress={() => setIsOpen(false)} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        {registry.controls.map(({ id, label, options }) => (
          <PanelGroup key={id} label={label} role="radiogroup">
            {options.map(option => (
              <PanelButton
                key={option.value}
                role="radio"
                label={option.label}
                isChecked={registry.values[id] === option.value}
                onPress={() => controls.setValue(id, option.value)}
              />
            ))}
          </PanelGroup>
        ))}
        {registry.actions.length > 0 && (
          <PanelGroup label="Actions" role="group">
            {registry.actions.map(({ id, label }) => (
              <PanelButton
                key={id}
                label={label}
                onPress={() => controls.runAction(id)}
              />
            ))}
          </PanelGroup>
        )}
      </ScrollView>
    </View>
  );
}

const COLORS = {
  background: '#18181B',
  button: '#3F3F46',
  highlight: '#FACC15',
  text: '#FAFAFA',
};

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 12,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: COLORS.button,
  },
  grip: {
    width: 3,
    height: 24,
    borderRadius: 2,
    backgroundColor: COLORS.highlight,
  },
  panel: {
    position: 'absolute',
    top: '8%',
    right: 0,
    bottom: '8%',
    width: 320,
    borderTopLeftRadius: 16,
    borderBottomLeftRadius: 16,
    backgroundColor: COLORS.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
  },
  title: { color: COLORS.text, fontSize: 18, fontWeight: '700' },
  content: { gap: 20, padding: 16, paddingTop: 0 },
  group: { gap: 8 },
  groupLabel: { color: COLORS.highlight, fontSize: 13, fontWeight: '700' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 8,
    backgroundColor: COLORS.button,
  },
  checkedButton: { backgroundColor: COLORS.highlight },
  buttonText: { color: COLORS.text, fontSize: 13 },
  checkedText: { color: COLORS.background, fontWeight: '700' },
  pressed: { opacity: 0.7 },
});
