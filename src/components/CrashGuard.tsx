import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { Button, StyleSheet, Text, View } from 'react-native';

/** Keeps a render error from closing the app. It uses neither theme nor dictionary, since either may be what failed. */
export class CrashGuard extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    hideSplash();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.page}>
        <Text role="alert" style={styles.message}>
          Something went wrong. Everything you saved is still here.
        </Text>
        <Button title="Reopen Brimlog" color="#B45309" onPress={() => this.setState({ hasCrashed: false })} />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 32, backgroundColor: '#FFFFFF' },
  message: { fontSize: 18, textAlign: 'center', color: '#111827' },
});
