import {Children, Fragment, type ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {Divider} from 'react-native-paper';
import {useTheme} from '../providers/ThemeProvider';
import {RADIUS} from '../theme/layout';

export function Card({style, ...viewProps}: ViewProps): ReactNode {
  const {palette} = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.card, {backgroundColor: palette.surface, borderColor: palette.border}, style]}
    />
  );
}

/** A card with a hairline between its children. */
export function ListCard({children, ...viewProps}: ViewProps): ReactNode {
  return (
    <Card {...viewProps}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden'},
});
