import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { Button } from './Button';
import { MessageView } from './MessageView';

function FailureView({ onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <MessageView
        icon="alert-circle-outline"
        title={t('app.errorTitle')}
        message={t('app.errorMessage')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </MessageView>
    </View>
  );
}

/** Replaces the app with a message, and a retry, when rendering throws. */
export class RootErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <FailureView onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
