:root {
  color-scheme: light dark;
  --background: #fbfaf7;
  --field: #ffffff;
  --text: #1b1b1b;
  --text-muted: #5a5a5a;
  --border: #858585;
  --danger: #b71c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #141414;
    --field: #222222;
    --text: #f4f4f4;
    --text-muted: #adadad;
    --border: #757575;
    --danger: #ff8a8a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.45 system-ui,
    sans-serif;
}

header,
main,
footer {
  padding: 24px max(24px, 50% - 190px);
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  background: var(--brand);
  color: #ffffff;
  font-size: 14px;
}

header strong,
h1 {
  display: block;
  font:
    700 22px/1.2 Georgia,
    serif;
}

h1 {
  margin: 8px 0;
  font-size: 28px;
}

main {
  flex: 1;
}

main p,
footer {
  color: var(--text-muted);
}

main [role='alert'] {
  margin-top: 16px;
  padding: 12px 14px;
  border-left: 4px solid;
  background: color-mix(in srgb, var(--danger) 10%, transparent);
  color: var(--danger);
}

label {
  display: block;
  margin: 18px 0 6px;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 6px;
  background: var(--field);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--danger);
}

button {
  margin-top: 28px;
  border: 0;
  background: var(--brand);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

footer {
  font-size: 13px;
}
