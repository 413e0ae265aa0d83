import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {PressableScale} from '../../components/PressableScale';
import {SPACING} from '../../theme/layout';

interface CheckboxCardProps {
  label: string;
  detail: string;
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxCard({
  label,
  detail,
  isChecked,
  isDisabled,
  onChange,
}: CheckboxCardProps): ReactNode {
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
    >
      <Card style={styles.card}>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'error' : 'textSecondary'}
        />
        <View style={styles.text}>
          <AppText variant="bodyMedium">{label}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: {flex: 1},
});
