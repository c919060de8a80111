/* Latin subsets of the app's fonts; see fonts/OFL.txt. */
@font-face {
  font-family: 'Noto Sans';
  font-display: swap;
  src: url('fonts/NotoSans-Regular.woff2');
}

@font-face {
  font-family: 'Noto Sans';
  font-weight: bold;
  font-display: swap;
  src: url('fonts/NotoSans-Bold.woff2');
}

:root {
  --background: #ffffff;
  --text: #000000;
  --text-muted: #5f5f5f;
  --card: #f6f6f6;
  --input: #f1f1f1;
  --border: #e0e0e0;
  --primary: #62c268;
  --on-primary: #000000;
  --success: #256b29;
  --warning: #8a5200;
  --danger: #b71c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --text: #ffffff;
    --text-muted: #a8a8a8;
    --card: #1c1c1c;
    --input: #222222;
    --border: #363636;
    --success: #62c268;
    --warning: #ffa500;
    --danger: #ff6b6b;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: 'Noto Sans', system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main,
form,
.actions,
.message {
  display: flex;
  flex-direction: column;
}

main {
  gap: 20px;
  max-width: 480px;
  min-height: 100vh;
  margin: auto;
  padding: 20px;
}

h1 {
  margin: 16px 0 8px;
  font-size: 1.75rem;
  line-height: 1.25;
}

p {
  color: var(--text-muted);
}

strong {
  color: var(--text);
}

svg {
  width: 32px;
  height: 32px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.success {
  color: var(--success);
}

.warning {
  color: var(--warning);
}

.danger {
  color: var(--danger);
}

.logo,
.message-icon,
.steps li::before {
  display: grid;
  flex: none;
  place-items: center;
  aspect-ratio: 1;
}

.logo {
  width: 56px;
  border-radius: 16px;
  background: var(--primary);
  color: var(--on-primary);
}

.message {
  align-items: center;
  margin: auto 12px;
  text-align: center;
  text-wrap: balance;
}

.message h1 {
  margin-top: 24px;
  font-size: 1.3125rem;
}

.message-icon {
  width: 88px;
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 12%, transparent);
}

.message-icon svg {
  width: 40px;
  height: 40px;
}

.steps {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}

.steps li {
  display: flex;
  align-items: baseline;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  width: 1.75rem;
  border-radius: 50%;
  background: var(--border);
  font-size: 0.875rem;
  font-weight: bold;
}

form {
  flex: 1;
  gap: 8px;
}

label {
  color: var(--text-muted);
  font-weight: bold;
}

label,
.note {
  font-size: 0.875rem;
}

.field {
  position: relative;
  display: flex;
  align-items: center;
}

.field svg {
  position: absolute;
  left: 16px;
  width: 22px;
  color: var(--text-muted);
  pointer-events: none;
}

input,
button {
  width: 100%;
  min-height: 56px;
  border: 2px solid transparent;
  background: var(--input);
  color: var(--text);
  font: inherit;
  font-size: 1.0625rem;
}

input {
  padding: 0 14px 0 48px;
  border-radius: 12px;
  outline: none;
  scroll-margin-bottom: 96px;
}

input::placeholder {
  color: var(--text-muted);
}

input:focus {
  border-color: var(--success);
}

input[aria-invalid] {
  border-color: var(--danger);
}

.actions {
  gap: 12px;
  margin-top: auto;
  padding-top: 12px;
}

button {
  border-radius: 28px;
  font-weight: bold;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button.primary {
  background: var(--primary);
  color: var(--on-primary);
}
