@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2') format('woff2');
}
@font-face {
  font-family: Inter-Medium;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-500-normal.woff2') format('woff2');
}
@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2') format('woff2');
}
@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}
#root {
  display: flex;
}

/* The white ring keeps the outline visible on ink. A field shows focus by its border. */
:focus-visible {
  outline: 2px solid #1465b4;
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px #fff;
}
input:focus-visible,
textarea:focus-visible {
  outline: none;
  box-shadow: none;
}
[role='radio']:not([aria-disabled]):hover {
  opacity: 0.88;
}
[role='radio']:not([aria-disabled]):active {
  opacity: 0.6;
}

.picture,
.backdrop,
.pager {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.picture.contain {
  mix-blend-mode: darken;
}
.backdrop {
  backdrop-filter: blur(4px);
}
.pager {
  display: flex;
  overflow-y: hidden;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
  overscroll-behavior-x: contain;
}
.pager > div {
  position: relative;
  display: flex;
  flex: 0 0 100%;
  flex-direction: column;
  min-width: 0;
  scroll-snap-align: start;
  scroll-snap-stop: always;
}
@media (prefers-reduced-motion: no-preference) {
  .pager {
    scroll-behavior: smooth;
  }
}
