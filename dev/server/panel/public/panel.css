:root {
  color-scheme: light dark;
  --brand: #4f46e5;
  --brand-text: light-dark(#4f46e5, #a5b4fc);
  --brand-tint: light-dark(#efeefd, #231f55);
  --screen: light-dark(#ffffff, #0f0f14);
  --card: light-dark(#f8f8fc, #1a1a24);
  --control: light-dark(#ffffff, #262635);
  --border: light-dark(#e5e7eb, #2d2d3d);
  --text: light-dark(#0f0f14, #f0f0ff);
  --secondary-text: light-dark(#5f6675, #9ca3af);
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
.badge:empty,
#notice:empty {
  display: none;
}
body {
  max-width: 980px;
  margin: auto;
  padding: 36px 20px;
  background: var(--screen);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
header,
li,
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
header {
  justify-content: space-between;
  margin-bottom: 24px;
}
h1 {
  font-size: 28px;
  font-weight: 800;
  letter-spacing: -0.5px;
}
h1 span {
  color: var(--secondary-text);
  font-weight: 400;
}
h2 {
  font-size: 17px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 16px;
}
section {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}
.wide {
  grid-column: 1 / -1;
}
section p,
ul:empty::before {
  color: var(--secondary-text);
  font-size: 14px;
}
ul {
  margin-top: 4px;
  padding: 0;
}
ul:empty::before {
  content: attr(data-empty);
}
li {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}
li div {
  flex: 1 1 240px;
  overflow-wrap: anywhere;
}
label {
  display: grid;
  gap: 6px;
  margin-top: 16px;
  font-size: 14px;
  font-weight: 600;
}
button,
input,
select {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--control);
  color: inherit;
  font: inherit;
  font-weight: 400;
}
input {
  flex: 1;
}
button {
  font-size: 14px;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  border-color: var(--brand-text);
}
button.primary {
  border-color: var(--brand);
  background: var(--brand);
  color: white;
}
.value {
  display: block;
  margin: 12px 0;
  color: var(--brand-text);
  font-size: 20px;
  font-variant-numeric: tabular-nums;
}
.badge {
  padding: 6px 14px;
  border-radius: 999px;
  background: var(--brand-tint);
  color: var(--brand-text);
  font-size: 13px;
  font-weight: 600;
}
#notice {
  position: fixed;
  bottom: 24px;
  left: 50%;
  padding: 12px 20px;
  border-radius: 14px;
  background: var(--text);
  color: var(--screen);
  transform: translateX(-50%);
}
#clock-steps button {
  flex: 1;
  padding: 0 6px;
  white-space: nowrap;
}
