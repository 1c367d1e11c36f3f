import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../../components';
import { describeNotice } from '../../domain/pricing';
import { useTextContext } from '../../i18n';
import { useAppStore } from '../../stores/AppContext';
import { spacing } from '../../theme';
import { isWarning } from './ResultNotices';

/** Shows, where it is always in view, whatever changes the meaning of the price. */
export function FooterNotice() {
  const text = useTextContext();
  const hasSwitched = useAppStore('build', state => state.hasSwitchedToDirect);
  const dismissNotice = useAppStore('build', state => state.dismissModeNotice);
  const warning = useAppStore('pricing', ({ result }) => {
    const notice = result?.notices?.find(isWarning);
    return notice && describeNotice(notice, text);
  });
  if (!warning && !hasSwitched) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-outline" size={16} color="footerAccent" />
      <AppText
        variant="small"
        color="onFooter"
        maxFontSizeMultiplier={1.3}
        style={styles.message}
      >
        {warning ?? text.t('build.switchedToDirect')}
      </AppText>
      {!warning && (
        <Touchable
          aria-label={text.t('common.dismiss')}
          onPress={dismissNotice}
          style={styles.dismiss}
        >
          <Icon name="close" size={16} color="onFooterSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
  },
  message: { flex: 1, fontSize: 12, fontWeight: '500' },
  dismiss: {
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    marginRight: -14,
  },
});
