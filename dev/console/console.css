@font-face {
  font-family: Inter;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#ebebf4, #07070f);
  --surface: light-dark(#fff, #171729);
  --border: light-dark(#dcdcec, #292942);
  --text: light-dark(#14142b, #f4f4fb);
  --secondary: light-dark(#5b5f76, #a3a6be);
  --color: light-dark(#4338ca, #a5b4fc);
  --tint: light-dark(#e9e9fd, #26264f);
}
.success {
  --color: light-dark(#047857, #6ee7b7);
  --tint: light-dark(#ddf7ea, #0f3328);
}
.warning {
  --color: light-dark(#92400e, #fcd34d);
  --tint: light-dark(#fef1cf, #3a2c0b);
}
.error {
  --color: light-dark(#b91c1c, #fca5a5);
  --tint: light-dark(#fee6e6, #43151a);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    13px/1.45 Inter,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  max-width: 1700px;
  margin: auto;
  padding: 16px;
}
iframe {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
}
.app-frame {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  box-sizing: content-box;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #20203a;
  border-radius: 36px;
  background: var(--surface);
}
@media (min-width: 1360px) {
  .app-frame {
    position: sticky;
    top: 16px;
  }
}
main,
aside,
section {
  display: grid;
  gap: 12px;
  min-width: 0;
}
main {
  flex: 2 1 580px;
}
aside {
  flex: 1 1 280px;
}
section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--surface);
}
h1 {
  margin-right: auto;
  font-size: 20px;
}
h2 {
  color: var(--secondary);
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
small,
thead th {
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 4px 8px 4px 0;
  text-align: left;
}
tbody tr + tr,
li + li {
  border-top: 1px solid var(--border);
}
ol {
  max-height: 560px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
li {
  display: grid;
  gap: 4px;
  padding: 8px 0;
  overflow-wrap: anywhere;
  white-space: pre-line;
}
button,
input,
select {
  padding: 5px 10px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input[type='number'] {
  width: 62px;
  padding: 5px 2px 5px 8px;
}
button {
  cursor: pointer;
  white-space: nowrap;
}
button:disabled {
  cursor: progress;
  opacity: 0.5;
}
button:hover {
  border-color: var(--color);
}
button.primary,
button[aria-pressed='true'],
.pill {
  background: var(--tint);
  color: var(--color);
  font-weight: 700;
}
.pill {
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
td .row {
  flex-wrap: nowrap;
  gap: 4px;
}
td .row button {
  flex: 1;
  padding-inline: 6px;
}
