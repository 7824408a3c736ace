/*
 * Linux has no phone fonts, so the page supplies the families that the app asks for:
 * -apple-system is the first of react-native-web's system font stack.
 */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-ext-opsz-normal.woff2');
  unicode-range: U+100-2FF, U+1E00-1EFF;
}

@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2');
}

@font-face {
  font-family: Menlo;
  font-weight: 100 800;
  src: url('@fontsource-variable/jetbrains-mono/files/jetbrains-mono-latin-wght-normal.woff2');
}

:root {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

/* A phone's scroll indicator takes no width from the content. */
* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
}

/* Appears only if the upload takes long enough to notice. */
.upload-status {
  position: fixed;
  inset: auto 16px 96px;
  width: fit-content;
  margin: auto;
  padding: 10px 18px;
  border-radius: 20px;
  color: #fff;
  background: #3a3a3c;
  font:
    14px/20px '-apple-system',
    sans-serif;
  overflow-wrap: anywhere;
  animation: stay-hidden 0.3s step-end;
}

@keyframes stay-hidden {
  from {
    visibility: hidden;
  }
}
