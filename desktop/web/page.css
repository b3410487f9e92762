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
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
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
  -webkit-font-smoothing: antialiased;
  -webkit-user-select: none;
  user-select: none;
}

input,
textarea {
  outline: none;
  caret-color: var(--accent);
  -webkit-user-select: text;
  user-select: text;
}

textarea {
  field-sizing: content;
}

[role]:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

* {
  scrollbar-width: thin;
}

@media (hover: hover) {
  :is([role='button'], [role='radio']):not([aria-disabled='true']):hover {
    background-image: linear-gradient(rgb(128 128 128 / 9%), rgb(128 128 128 / 9%));
  }
}

/* A covered screen keeps its layout: with `display: none`, its list would lose the scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
