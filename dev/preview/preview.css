@import './fonts.css';

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  column-gap: 40px;
  min-height: 100dvh;
  margin: 0;
  background: #3a3330;
  color: #f6ede6;
  font: 14px/20px Inter-Regular;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

#phone {
  position: relative;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
  user-select: none;
}

#app {
  display: flex;
  height: 100%;
}

/* Gesture Handler sets touch-action on a `display: contents` wrapper, where Chromium ignores it. */
#app [style*='touch-action: none'] > * {
  touch-action: none;
}

#app input {
  outline: none;
}

@media (min-width: 700px) {
  #phone {
    width: 390px;
    max-height: 844px;
    border-radius: 44px;
    box-shadow: 0 0 0 8px #0c0a09;
  }
}

#dev-menu {
  display: grid;
  gap: 14px;
  width: 220px;
  padding: 16px;
}

#dev-menu label {
  display: grid;
  gap: 4px;
}

#dev-menu h2,
#photo-picker h2 {
  margin: 0;
  font: 18px SpaceGrotesk-Bold;
}

#photo-picker section {
  position: absolute;
  inset: 0;
  padding: 50px 0;
  overflow: auto;
  background: #1c1c1e;
}

#photo-picker header {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
}

#photo-picker button {
  padding: 14px;
  border: 0;
  background: none;
  color: #6cb2ff;
  font: 16px Inter-Medium;
  cursor: pointer;
}

#photo-picker .samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 2px;
}

#photo-picker .samples button {
  padding: 0 0 10px;
  color: inherit;
  font-size: 12px;
}

#photo-picker img {
  display: block;
  width: 100%;
  margin-bottom: 4px;
  aspect-ratio: 1;
  object-fit: cover;
}

#photo-picker [aria-pressed='true'] img {
  outline: 4px solid #6cb2ff;
  outline-offset: -4px;
}

#photo-picker label {
  display: grid;
  gap: 8px;
  padding: 20px;
}
