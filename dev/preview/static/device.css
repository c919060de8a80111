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
  background: radial-gradient(circle at 50% 42%, #666a67, #1b1d1c 85%);
  transition: filter 150ms;
}

.camera[data-torch='true'] {
  filter: brightness(1.35);
}

/* Centered in the app's card outline, which is 60vw high and sits on the Scan screen's bottom panel. */
.camera img {
  --panel-height: 312px;
  position: absolute;
  bottom: calc(var(--panel-height) + 30vw);
  left: 50%;
  width: 83vw;
  translate: -50% 50%;
  rotate: -1deg;
}

@media (height < 700px) {
  .camera img {
    --panel-height: 224px;
  }
}
