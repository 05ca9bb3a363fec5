@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone overlays its scroll indicators, does not hint fonts, and draws no focus ring around a text input. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.device-backdrop {
  display: flex;
  flex: 1;
  overflow: auto;
  padding: 12px;
  background: #dddbe9;
}

.device-frame {
  flex: none;
  margin: auto;
  border: 10px solid #110f28;
  border-radius: 56px;
  box-shadow: 0 24px 64px #1d1a4940;
}

@media (prefers-color-scheme: dark) {
  .device-backdrop {
    background: #353262;
  }
}
