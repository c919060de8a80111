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

* {
  scrollbar-width: none;
}

/*
 * A desktop browser has no safe area. react-native-safe-area-context reads the
 * insets from the padding of a hidden element, so two viewport sizes get those
 * of the matching iPhone.
 */
@media (width: 390px) and (height: 844px) {
  [style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}

@media (width: 320px) and (height: 568px) {
  [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

.loading {
  margin: auto;
  color: #767676;
  font:
    15px NotoSans-Regular,
    sans-serif;
}

.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: cover;
}

.fill-parent[data-fit='contain'] {
  object-fit: contain;
}

.camera {
  overflow: hidden;
  background: radial-gradient(circle at 50% 45%, #666a67, #1b1d1c 85%);
  transition: filter 150ms;
}

.camera[data-torch='true'] {
  filter: brightness(1.35);
}

.camera img {
  position: absolute;
  top: 46%;
  left: 50%;
  width: min(100% - 64px, 420px);
  translate: -50% -50%;
  rotate: -1deg;
  filter: drop-shadow(0 8px 12px #00000088);
}
