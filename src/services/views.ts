import type {StyleProp, ViewStyle} from 'react-native';

/** A childless gradient from the top edge to the bottom edge. It does not receive touches. */
export interface LinearGradientProps {
  colors: string[];
  locations?: number[];
  style: StyleProp<ViewStyle>;
}

/** The banner loads its ad when it mounts. It calls neither callback when no ad is configured. */
export interface AdBannerProps {
  style: StyleProp<ViewStyle>;
  onLoad: () => void;
  onError: () => void;
}

/** Fills its parent. Days are calendar days with no zone, as in `2019-07-04`. */
export interface DatePickerProps {
  day: string;
  onChange: (day: string) => void;
}
