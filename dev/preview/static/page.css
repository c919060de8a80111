:root {
  color-scheme: light dark;
  --backdrop: light-dark(#e8ebe7, #1e211e);
  --surface: light-dark(#ffffff, #0c0c0c);
  --fill: light-dark(#f1f1f1, #222222);
  --border: light-dark(#e0e0e0, #363636);
  --text: light-dark(#000000, #ffffff);
  --text-muted: light-dark(#5f5f5f, #a8a8a8);
  --primary: #62c268;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  height: 100dvh;
  overflow: hidden;
  background: var(--backdrop);
  font:
    14px/1.5 NotoSans-Regular,
    sans-serif;
}

.phone,
.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--surface);
}

.phone {
  max-width: 480px;
  margin-inline: auto;
}

.system-bars {
  display: none;
}

.handle {
  position: fixed;
  top: 30%;
  right: 0;
  padding: 12px 2px;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: #5f5f5f;
  color: #ffffff;
  font-size: 12px;
  line-height: 16px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

#controls {
  inset: auto 0 0;
  width: 100%;
  max-height: 75dvh;
  padding: 20px;
  border: 0;
  border-radius: 18px 18px 0 0;
  background: var(--surface);
  color: var(--text);
}

#controls::backdrop {
  background: #00000080;
}

@media (min-width: 860px) {
  body {
    display: grid;
    grid-template: 100% / minmax(450px, 1fr) minmax(0, 760px);
    place-items: center;
  }

  /* Scaled, not resized, so that the app always has a 390 x 844 viewport. */
  .phone {
    position: relative;
    width: 390px;
    height: 844px;
    overflow: hidden;
    border-radius: 48px;
    box-shadow:
      0 0 0 10px #101010,
      0 0 0 12px #555555,
      0 28px 60px 10px #00000045;
    outline: 2px solid #101010;
    outline-offset: -1px;
    transform: scale(var(--phone-scale));
  }

  .system-bars {
    position: absolute;
    inset: 0;
    display: block;
    font-family: NotoSans-Bold, sans-serif;
    mix-blend-mode: difference;
    pointer-events: none;
  }

  [popovertarget] {
    display: none;
  }

  #controls {
    position: static;
    display: block;
    height: 100%;
    max-height: none;
    padding: 28px 36px;
    border-radius: 0;
  }
}
