import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Image, Platform, StatusBar, StyleSheet, View} from 'react-native';
import logoArtwork from '../../assets/artwork/logo.png';
import {Button} from '../../components/Button';
import {StateMessage} from '../../components/StateMessage';
import {useTheme} from '../../providers/ThemeProvider';
import {getErrorMessage} from '../../text/errorMessages';

/** The error boundary's fallback. It renders outside the navigator and the app context. */
export function CrashScreen({error, resetErrorBoundary}: FallbackProps): ReactNode {
  const {palette, dark: isDark} = useTheme();
  return (
    <View role="alert" style={[styles.screen, {backgroundColor: palette.backgroundTop}]}>
      {/* Android keeps the last screen's icon colour. iOS reverts to the system's. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <StateMessage
        artwork={<Image source={logoArtwork} style={styles.logo} />}
        title={getErrorMessage(error).title}
        detail="Your prints and credits are safe. Anything you were editing is waiting in Prints."
      >
        <Button label="Restart Safelight" icon="refresh" onPress={resetErrorBoundary} />
      </StateMessage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  logo: {width: 64, height: 64},
});
