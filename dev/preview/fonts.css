@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: SpaceGrotesk-Bold;
  src: url('../../src/assets/fonts/SpaceGrotesk-Bold.ttf');
}
@font-face {
  font-family: DSEG7Classic-BoldItalic;
  src: url('../../src/assets/fonts/DSEG7Classic-BoldItalic.ttf');
}
