import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createStylesHook } from '../theme';
import { ActionSheet } from './ActionSheet';
import { getDropIndex } from './getDropIndex';
import { IconButton } from './IconButton';

const DRAG_THRESHOLD = 4;

function ReorderableRow({ name, moveActions, onDrop, onLayout, renderRow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(0));
  const [isDragging, setIsDragging] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const wasDragged = useRef(false);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(() => {
      wasDragged.current = false;
    })
    .onStart(() => {
      wasDragged.current = true;
      setIsDragging(true);
    })
    .onUpdate(event => translateY.setValue(event.translationY))
    .onEnd((event, isCompleted) => isCompleted && onDrop(event.translationY))
    .onFinalize(() => {
      translateY.setValue(0);
      setIsDragging(false);
    });

  const handle = (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <IconButton
          icon="drag-horizontal-variant"
          variant="plain"
          label={t('common.reorder', { name })}
          isDisabled={moveActions.length === 0}
          onPress={() => {
            setIsSheetOpen(!wasDragged.current);
            wasDragged.current = false;
          }}
        />
      </View>
    </GestureDetector>
  );

  return (
    <Animated.View
      onLayout={onLayout}
      style={[isDragging && styles.dragging, { transform: [{ translateY }] }]}
    >
      {renderRow(handle)}
      <ActionSheet
        isOpen={isSheetOpen}
        title={name}
        actions={moveActions}
        onClose={() => setIsSheetOpen(false)}
      />
    </Animated.View>
  );
}

/**
 * Rows that move when their handle is dragged. A tap on the handle offers Move
 * up and Move down, for keyboards and screen readers. Items need an `id`.
 */
export function ReorderableList({ items, getName, renderItem, onMove }) {
  const { t } = useTranslation();
  const heightsById = useRef(new Map());

  function dropItem(fromIndex, distance) {
    const heights = items.map(({ id }) => heightsById.current.get(id));
    const toIndex = getDropIndex(heights, fromIndex, distance);
    if (toIndex !== fromIndex) {
      onMove(fromIndex, toIndex);
    }
  }

  function getMoveActions(index) {
    return [
      { title: t('common.moveUp'), icon: 'arrow-up', toIndex: index - 1 },
      { title: t('common.moveDown'), icon: 'arrow-down', toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < items.length)
      .map(({ toIndex, ...action }) => ({
        ...action,
        onPress: () => onMove(index, toIndex),
      }));
  }

  return (
    <View>
      {items.map((item, index) => (
        <ReorderableRow
          key={item.id}
          name={getName(item)}
          moveActions={getMoveActions(index)}
          onDrop={distance => dropItem(index, distance)}
          onLayout={({ nativeEvent }) =>
            heightsById.current.set(item.id, nativeEvent.layout.height)
          }
          renderRow={handle => renderItem({ item, index, handle })}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  dragging: {
    zIndex: 1,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
}));
