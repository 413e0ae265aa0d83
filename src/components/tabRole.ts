import {Platform, type Role} from 'react-native';

/** React Native maps the role `tab` to no VoiceOver trait, so a tab is a button on iOS. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
