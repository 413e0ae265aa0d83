import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useBackButton} from '../hooks/useBackButton';
import {FIXED_COLORS} from '../theme/colors';
import {SPACING} from '../theme/layout';
import {AppText} from './AppText';
import {Card} from './Card';
import {FadeIn} from './FadeIn';
import {Overlay} from './Overlay';
import {Spinner} from './Spinner';

interface BusyOverlayProps {
  label: string;
}

/** Blocks all input, Android's back button included, during short work that cannot be cancelled. */
export function BusyOverlay({label}: BusyOverlayProps): ReactNode {
  useAnnouncement(label);
  useBackButton(() => {});
  return (
    <Overlay isModal>
      <View accessible role="progressbar" aria-label={label} style={styles.scrim}>
        <FadeIn>
          <Card style={styles.card}>
            <Spinner size="large" />
            <AppText variant="bodyStrong" align="center">
              {label}
            </AppText>
          </Card>
        </FadeIn>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.scrim,
  },
  card: {minWidth: 220, alignItems: 'center', gap: SPACING.lg, padding: SPACING.xxl},
});
