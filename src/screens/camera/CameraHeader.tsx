import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, SINGLE_LINE} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {SIZE, SPACING} from '../../theme/layout';

interface CameraHeaderProps extends PropsWithChildren {
  title: string;
}

/** `children` are at most two buttons, on the right. */
export function CameraHeader({title, children}: CameraHeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.start}>
        <IconButton
          icon="close"
          label="Close camera"
          iconSize={26}
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText
        variant="subheading"
        role="heading"
        align="center"
        {...SINGLE_LINE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.end}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  // Both sides grow equally, which centres the title unless it needs their space.
  start: {flex: 1, minWidth: SIZE.touchTarget, flexDirection: 'row'},
  title: {flexShrink: 1},
  end: {flex: 1, minWidth: 2 * SIZE.touchTarget, flexDirection: 'row', justifyContent: 'flex-end'},
});
