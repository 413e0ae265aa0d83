import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import glowArtwork from '../../assets/artwork/glow.jpg';
import {Button} from '../../components/Button';
import {FadeIn} from '../../components/FadeIn';
import {InstantPhotoStack} from '../../components/InstantPhotoStack';
import {StateMessage} from '../../components/StateMessage';
import {useIsShortScreen} from '../../hooks/useIsShortScreen';

export function EmptyState(): ReactNode {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const artwork = (
    <FadeIn>
      <View style={isShortScreen && styles.smallArtwork}>
        <InstantPhotoStack frontAsset={glowArtwork} />
      </View>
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
  // A transform does not affect layout, so the margin removes the freed height.
  smallArtwork: {marginVertical: -28, transform: [{scale: 0.7}]},
});
