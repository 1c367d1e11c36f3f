import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { AppText, Icon } from '../../components';
import { createStylesHook, spacing } from '../../theme';

const DELETE_DISTANCE = 96;

/**
 * Calls `onDelete` when `children` is swiped left past DELETE_DISTANCE. A new
 * `itemId` resets the swipe, so that a recycled row does not inherit it.
 */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  useLayoutEffect(() => {
    swipeableRef.current.reset();
  }, [itemId]);

  const renderUnderlay = () => (
    <View aria-hidden style={styles.underlay}>
      <Icon name="trash-can-outline" color="danger" />
      <AppText variant="action" color="danger">
        {t('common.delete')}
      </AppText>
    </View>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderUnderlay}
      rightThreshold={DELETE_DISTANCE}
      onSwipeableWillOpen={onDelete}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { backgroundColor: colors.card },
  underlay: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerTint,
  },
}));
