@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* A device draws its own focus ring; this stands in for it. */
:focus-visible:not(input, textarea) {
  outline: 2px solid Highlight;
  outline-offset: -2px;
}
