import { Component } from 'react';
import { Translation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import EmptyState from './EmptyState';

class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    const retry = () => this.setState({ hasFailed: false });
    return (
      <View style={styles.page}>
        <Translation>
          {(t) => (
            <EmptyState
              icon="alert-circle-outline"
              title={t('common.crash.title')}
              text={t('common.crash.text')}
              action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
            />
          )}
        </Translation>
        {this.props.wayOut}
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.background,
  },
});

export default ErrorBoundary;
