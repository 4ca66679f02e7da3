:root {
  color-scheme: light dark;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
  --border: 1px solid light-dark(#c9c6dd, #3a3756);
}
body {
  margin: 0;
  background: light-dark(#e9e7f3, #07060f);
  color: light-dark(#17152e, #f1f0fa);
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  gap: 0 16px;
  padding: 14px 24px;
}
h1,
p {
  margin: 0;
}
h1 {
  font-size: 22px;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 28px;
  padding: 0 24px 16px;
}
section {
  --width: 390px;
  --height: 780px;
}
section.landscape {
  --width: 780px;
  --height: 390px;
}
.controls {
  display: flex;
  gap: 8px;
  margin-bottom: 10px;
  contain: inline-size;
}
select,
button {
  height: 40px;
  padding: 0 14px;
  border: var(--border);
  border-radius: 20px;
  background: light-dark(#fff, #1b1a2b);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
select {
  flex: 1;
  min-width: 0;
}
button {
  font-weight: 600;
}
.phone {
  overflow: clip;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  border: 10px solid light-dark(#17152e, #3a3756);
  border-radius: 32px;
  background: light-dark(#f6f5fb, #0f0e1a);
  box-shadow: 0 12px 32px rgb(23 21 46 / 25%);
}
.phone iframe {
  width: var(--width);
  height: var(--height);
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}
.inbox {
  flex: 1 1 280px;
  max-width: 460px;
  min-height: 480px;
  border: var(--border);
  border-radius: 16px;
}
