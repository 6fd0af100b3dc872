@font-face {
  font-family: antoutline;
  src: url('@ant-design/icons-react-native/fonts/antoutline.ttf');
}

:root {
  color-scheme: light dark;
  --tabs: calc(56px + env(safe-area-inset-bottom));
}

body {
  height: 100dvh;
  margin: 0;
  background: #000;
  font-family: Roboto, system-ui, sans-serif;
}

#device,
.centre {
  position: relative;
  width: 100%;
  height: 100%;
  overflow: hidden;
  background: #000;
}

.layer {
  position: absolute;
  inset: 0 0 var(--tabs);
  display: flex;
  flex-direction: column;
}
.layer.full {
  bottom: 0;
}
.layer[hidden] {
  visibility: hidden;
}

[role='tablist'] {
  position: absolute;
  inset: auto 0 0;
  height: var(--tabs);
  display: flex;
  box-sizing: border-box;
  padding: 0 env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  border-top: 1px solid #222;
}
[role='tab'] {
  flex: 1;
  border: 0;
  background: none;
  font: inherit;
  font-size: 12px;
  cursor: pointer;
}
[role='tab'][aria-selected='true'] {
  font-weight: 700;
}
[role='tab'] i {
  display: block;
  width: 24px;
  height: 24px;
  margin: 0 auto 2px;
  background: currentColor;
  mask-size: contain;
}

.scrim {
  position: absolute;
  inset: 0;
  background: #0009;
}
.drawer {
  position: absolute;
  inset: 0 0 0 auto;
  pointer-events: none;
}
.drawer .layer {
  pointer-events: auto;
}

#sizes {
  display: none;
}

/* A desktop window shows the app at the size of a device. */
@media (min-width: 1100px) and (pointer: fine) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    background: #3a3a3a;
  }
  #sizes {
    position: absolute;
    top: 12px;
    left: 12px;
    display: grid;
    gap: 8px;
    border: 0;
    padding: 8px 0;
    color: #fff;
    font-size: 13px;
  }
  #device {
    width: 390px;
    height: min(844px, 100dvh - 24px);
    outline: 6px solid #000;
  }
  body:has(#landscape:checked) #device {
    width: 844px;
    height: 390px;
  }
  body:has(#tablet:checked) #device {
    width: min(1024px, 100vw - 240px);
    height: min(768px, 100dvh - 24px);
  }
}
