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
      <View style={[styles.side, styles.start]}>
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
      <View style={[styles.side, styles.end]}>{children}</View>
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
  // Equal bases centre the title. Yoga would add unequal minimum widths to the sides' shares.
  side: {flexGrow: 1, flexBasis: 2 * SIZE.touchTarget, flexDirection: 'row'},
  start: {flexShrink: 1},
  title: {flexShrink: 0, maxWidth: '55%'},
  end: {justifyContent: 'flex-end'},
});
