/* Makes the browser preview behave as a phone does. */

/* A multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The Tab key cannot reach a covered pane. Unlike `display`, this keeps its scroll position. */
[data-testid='pane'][aria-hidden='true'] {
  visibility: hidden;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* A covered screen keeps its layout, and with it the position of its list. */
[data-testid='pane'] [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone has no CSS scroll anchoring, which moves this list by several rows in a resize. */
[data-testid='cover-scroll-view'] {
  overflow-anchor: none;
}

/* Text shrinks only where its style says so, and a word wider than its container breaks. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* `followBrowserFontScale` sets the class and the variables. */
.scaled-text [style*='--font-size'] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
