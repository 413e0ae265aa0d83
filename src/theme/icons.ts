import type {IoniconsIconName} from '@react-native-vector-icons/ionicons/static';

export type IconName = IoniconsIconName;
