/* As on a phone, text takes its direction from the view around it, not from its first letter. */
[dir="auto"] {
  direction: inherit;
}
* {
  scrollbar-width: none;
}

/* On a wide window the app keeps a phone's width. The transform holds sheets inside it too. */
html {
  background: #0b1120;
}
body {
  max-width: 480px;
  margin: 0 auto !important;
  transform: translateX(0);
}

.panel-handle {
  position: fixed;
  top: 0;
  left: calc(50% - 22px);
  width: 44px;
  height: 8px;
  padding: 0;
  border: 0;
  overflow: hidden;
  opacity: 0;
  cursor: pointer;
}
.panel-handle:hover,
.panel-handle:focus-visible {
  height: 24px;
  opacity: 1;
}
.panel,
.delivered {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #0f172a;
  color: #f1f5f9;
  color-scheme: dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
  text-align: start;
  box-shadow: 0 8px 32px #0008;
}
.panel {
  display: grid;
  gap: 6px;
  max-height: 50vh;
  overflow: auto;
}
.panel label,
.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel ol {
  margin: 0;
  font-size: 12px;
}

/* As on a phone, a covered screen keeps its layout, and so its lists keep their place. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
/* A phone leaves it to the list to hold its place as rows are added. */
* {
  overflow-anchor: none;
}

/* react-native-web turns "start" into a side by the page's direction, not the view's. */
[style*="text-align: left"],
[style*="text-align: right"] {
  text-align: start !important;
}
