:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A phone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

#root {
  display: flex;
  isolation: isolate;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* fontScale.ts sets the attribute and the variables. */
[data-font-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}

/* react-native-web snaps to a scroll view's direct children, and FlashList has only one. */
[data-testid='feed-page'] {
  scroll-snap-align: start;
  scroll-snap-stop: always;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that is measured. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* The status bar and the home indicator. */
html::before,
html::after,
body::after {
  position: fixed;
  z-index: 10000;
  color: #fff;
  pointer-events: none;
}

html::before {
  content: '9:41';
  top: 0;
  left: 9%;
  font: 15px / var(--inset-top) Inter-SemiBold;
}

html::after {
  /* The signal, Wi-Fi and battery glyphs. */
  content: '\F08BE\F05A9\F0079';
  top: 0;
  right: 6%;
  font: 16px / var(--inset-top) MaterialDesignIcons;
  letter-spacing: 3px;
}

html.airplane-mode::after {
  /* The airplane and battery glyphs. */
  content: '\F001D\F0079';
}

body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  background: #fff;
}
