/* The colors, type sizes and radii are those of the app's theme. */
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('inter-bold.ttf');
}

:root {
  --background: #fef7ed;
  --surface: #ffffff;
  --raised: #f5ead8;
  --text: #1c1917;
  --secondary-text: #6b645f;
  --border: #e7d9c2;
  --input-border: #9a8a70;
  --accent: #b45309;
  --on-accent: #ffffff;
  --accent-text: #92400e;
  --accent-tint: #d977061a;
  --success: #004a30;
  --info: #0035a1;
  --warning: #6c3403;
  --error: #800000;
  --neutral: #323d4e;
  --neutral-tint: #323d4e1a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --raised: #334155;
    --text: #f1f5f9;
    --secondary-text: #a8b5c7;
    --border: #3b4a61;
    --input-border: #7c8ca3;
    --accent: #f97316;
    --on-accent: #0f172a;
    --accent-text: #fb923c;
    --accent-tint: #f9731620;
    --success: #34d399;
    --info: #60a5fa;
    --warning: #fbbf24;
    --error: #ff7e7e;
    --neutral: #b6c2d0;
    --neutral-tint: #b6c2d026;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

main {
  display: grid;
  gap: 16px;
  width: 100%;
  max-width: 1080px;
  margin: 0 auto auto;
}

main.narrow {
  max-width: 640px;
}

main.centered {
  max-width: 420px;
  margin: auto;
}

footer {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  padding-top: 32px;
  color: var(--secondary-text);
  font-weight: 700;
}

h1 {
  margin: 4px 0;
  font-size: clamp(1.375rem, 6vw, 1.75rem);
  line-height: 1.2;
  letter-spacing: -0.01em;
  hyphens: auto;
}

h2,
h3 {
  display: flex;
  gap: 8px;
  align-items: center;
  font-size: 1.0625rem;
}

a {
  color: var(--accent-text);
}

code {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--raised);
  font:
    700 1.375rem ui-monospace,
    monospace;
  -webkit-user-select: all;
  user-select: all;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

h2 .icon,
footer .icon {
  color: var(--accent-text);
}

.secondary {
  color: var(--secondary-text);
}

.hint,
small {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 400;
}

.overline {
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.display {
  font-size: clamp(2rem, 11vw, 3rem);
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

.amount {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.notes {
  white-space: pre-line;
}

.stack,
.columns {
  display: grid;
  gap: 16px;
  align-content: start;
  align-items: start;
}

.first-on-phone {
  order: -1;
}

@media (min-width: 960px) {
  body {
    padding: 48px 32px 32px;
  }
  main {
    gap: 24px;
  }
  .columns {
    grid-template-columns: 1fr 340px;
    gap: 24px;
  }
  .first-on-phone {
    order: 0;
  }
}
