import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {Image, ScrollView, StyleSheet, View, type ViewStyle} from 'react-native';
import glowArtwork from '../../assets/artwork/glow.jpg';
import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {StateMessage} from '../../components/StateMessage';
import {useTheme} from '../../providers/ThemeProvider';
import {FIXED_COLORS, LIGHT_PALETTE} from '../../theme/colors';

function InstantPhoto({style, children}: PropsWithChildren<{style: ViewStyle}>): ReactNode {
  const {palette} = useTheme();
  return (
    <View style={[styles.card, {boxShadow: `0 8px 20px ${palette.shadow}`}, style]}>
      <View style={styles.picture}>{children}</View>
    </View>
  );
}

export function EmptyState(): ReactNode {
  const navigation = useNavigation();
  const artwork = (
    <FadeIn aria-hidden style={styles.artwork}>
      <InstantPhoto style={styles.leftCard} />
      <InstantPhoto style={styles.rightCard} />
      <InstantPhoto style={styles.frontCard}>
        <Image source={glowArtwork} style={styles.glow} />
      </InstantPhoto>
    </FadeIn>
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StateMessage
        artwork={artwork}
        title="No prints yet"
        detail="Photos you save land here. You can undo any edit later."
      >
        <Button
          label="Pick a look"
          icon="aperture"
          onPress={() => navigation.navigate('Tabs', {screen: 'Reshoot'})}
        />
      </StateMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  artwork: {width: 260, height: 182, alignItems: 'center'},
  card: {
    position: 'absolute',
    width: 128,
    height: 156,
    padding: 9,
    borderRadius: 3,
    backgroundColor: FIXED_COLORS.paper,
  },
  leftCard: {transform: [{translateX: -52}, {translateY: 4}, {rotate: '-12deg'}]},
  rightCard: {transform: [{translateX: 52}, {translateY: 4}, {rotate: '10deg'}]},
  frontCard: {transform: [{translateY: 4}, {rotate: '-1deg'}]},
  picture: {height: 114, backgroundColor: LIGHT_PALETTE.track},
  glow: {width: '100%', height: '100%'},
});
