h1,
h2,
b,
.pill {
  font-family: NotoSans-Bold, sans-serif;
}

h1 {
  font-size: 24px;
}

h2 {
  font-size: 17px;
}

p,
output {
  color: var(--text-muted);
}

b,
code {
  color: var(--text);
}

code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--fill);
  font-size: 13px;
  white-space: nowrap;
  user-select: all;
}

section {
  margin-top: 20px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  margin-bottom: 8px;
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.options,
.pill {
  border-radius: 18px;
  background: var(--fill);
}

.options {
  display: flex;
}

.options label,
.pill {
  position: relative;
  padding: 7px 14px;
  cursor: pointer;
}

.options label:has(:checked) {
  border-radius: inherit;
  background: var(--primary);
  color: #000000;
}

.options input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: 18px;
  appearance: none;
  cursor: inherit;
}

.cards:not([hidden]) {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(120px, 30%), 1fr));
  align-items: start;
  gap: 12px;
  margin: 14px 0 10px;
}

.cards button {
  padding: 0;
  font-size: 12px;
  line-height: 1.3;
  text-align: left;
}

.cards b {
  display: block;
}

.cards img {
  display: block;
  width: 100%;
  aspect-ratio: 856 / 540;
  margin-bottom: 6px;
  border-radius: 5px;
  box-shadow: 0 0 0 1px var(--border);
}

.cards :is(:hover, [aria-pressed='true']) img {
  box-shadow: 0 0 0 3px var(--primary);
}

.login {
  margin-bottom: 16px;
}

.login p {
  width: 100%;
}
