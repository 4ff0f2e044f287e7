@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: Barlow-Bold;
  src: url('../assets/fonts/Barlow-Bold.ttf');
}
@font-face {
  font-family: Barlow-ExtraBold;
  src: url('../assets/fonts/Barlow-ExtraBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
