@font-face {
  font-family: Inter;
  src: url(delete-account/inter-400.woff2);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(delete-account/inter-600.woff2);
  font-display: swap;
}
@font-face {
  font-family: 'Space Grotesk';
  font-weight: 700;
  src: url(delete-account/space-grotesk-700.woff2);
  font-display: swap;
}

/* The app's palettes, from src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background-top: #f8f3ee;
  --background-bottom: #eedfd4;
  --surface: #fffdfb;
  --border: #745b4e2b;
  --text-primary: #2a2420;
  --text-secondary: #665850;
  --accent: #a8432f;
  --error: #b3261e;
  --button-fill: #a8432f;
  --destructive-fill: #b3261e;
  --button-text: #fff7f2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background-top: #151211;
    --background-bottom: #151211;
    --surface: #26201d;
    --border: #ffffff1a;
    --text-primary: #f6ede6;
    --text-secondary: #b8a89e;
    --accent: #f08f6c;
    --error: #ff9c8f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
html {
  min-height: 100%;
  background: linear-gradient(var(--background-top), var(--background-bottom));
}
body {
  max-width: 440px;
  margin: 0 auto;
  padding: 28px 20px;
  color: var(--text-secondary);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
h1 {
  color: var(--text-primary);
  font-family: 'Space Grotesk', system-ui, sans-serif;
  font-weight: 700;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: clamp(24px, 6vh, 64px);
  font-size: 22px;
}
header svg {
  width: 32px;
}
h1 {
  margin-bottom: 8px;
  font-size: 28px;
  line-height: 32px;
}
strong,
dt {
  color: var(--text-primary);
  font-weight: 600;
}
form {
  margin-top: 20px;
}
label {
  display: block;
  margin-bottom: 6px;
  font-size: 13px;
  font-weight: 600;
}
input,
button,
.link {
  display: block;
  width: 100%;
  padding: 15px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  font:
    16px/20px Inter,
    system-ui,
    sans-serif;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
input {
  border-color: var(--text-secondary);
  background: var(--surface);
  color: var(--text-primary);
}
input:focus-visible {
  outline-offset: -1px;
}
input[aria-invalid='true'] {
  border-color: var(--error);
}
#code {
  font:
    700 28px/30px 'Space Grotesk',
    system-ui,
    sans-serif;
  letter-spacing: 8px;
  text-align: center;
}
#error {
  margin: 10px 0 16px;
  font-size: 13px;
  line-height: 18px;
}
#error strong {
  display: block;
  color: var(--error);
}
.warning {
  margin-bottom: 16px;
}
button {
  background: var(--button-fill);
  color: var(--button-text);
  font-weight: 600;
  cursor: pointer;
}
button:active,
.link:active {
  opacity: 0.8;
}
.destructive {
  margin-bottom: 4px;
  background: var(--destructive-fill);
}
.link {
  padding-block: 11px;
  background: none;
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
p + .link {
  margin-top: 16px;
}
dl {
  margin-top: 28px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
dd {
  font-size: 13px;
  line-height: 18px;
}
dd + dt {
  margin-top: 12px;
}
