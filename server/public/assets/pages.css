@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url('figtree-latin-400-normal.woff2');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('figtree-latin-600-normal.woff2');
}
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fraunces-latin-600-normal.woff2');
}

:root {
  --background: #fbf6ee;
  --surface: #ffffff;
  --text: #211a33;
  --secondary-text: #655d75;
  --outline: #eae2d6;
  --error: #b3261e;
  --heading-font: Fraunces, Georgia, serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #15111f;
    --surface: #231d33;
    --text: #f6f0e6;
    --secondary-text: #b3abc4;
    --outline: #352e48;
    --error: #f2b8b5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

/* Layout */

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.scene {
  display: block;
  width: 100%;
  height: min(68vw, 38vh);
  object-fit: cover;
  object-position: bottom;
}

.sheet {
  position: relative;
  margin-top: -32px;
  padding: 24px 20px 40px;
  border-radius: 32px 32px 0 0;
  background: var(--background);
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font: 600 1.375rem var(--heading-font);
}

footer {
  margin-top: 40px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
  color: var(--secondary-text);
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

nav a {
  min-width: 48px;
  font-weight: 600;
  line-height: 48px;
}

nav a[aria-current='page'] {
  color: var(--secondary-text);
  text-decoration: none;
}

@media (min-width: 52rem) {
  body {
    display: grid;
    grid-template-columns: 280px minmax(0, 38rem);
    justify-content: center;
    align-items: start;
    gap: 64px;
    padding: 64px 40px;
  }

  .scene {
    position: sticky;
    top: 64px;
    height: 300px;
    border-radius: 140px 140px 24px 24px;
    object-position: 85% center;
  }

  .sheet {
    margin: 0;
    padding: 0;
  }
}

/* Text */

h1 {
  font: 600 clamp(1.875rem, 4vw, 2.75rem)/1.2 var(--heading-font);
}

h2 {
  font: 600 1.375rem/1.3 var(--heading-font);
}

main > h2 {
  margin-top: 32px;
}

main p,
ul {
  margin-top: 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--text);
  text-underline-offset: 3px;
}

strong,
dt,
label {
  color: var(--text);
  font-weight: 600;
}

.lead {
  color: var(--secondary-text);
  font-size: 1.125rem;
}

.card {
  margin: 20px 0;
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
}

dd {
  color: var(--secondary-text);
}

dd + dt {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
}

/* Forms */

form {
  margin: 24px 0 32px;
}

input {
  width: 100%;
  min-height: 56px;
  margin-top: 8px;
  padding: 0 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 18px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

input[aria-invalid='true'] {
  border: 2px solid var(--error);
}

.code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.3em;
  text-align: center;
}

.error {
  color: var(--error);
}

.error:empty {
  display: none;
}

button,
.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 15px 24px;
  border: 1px solid transparent;
  border-radius: 999px;
  background: var(--text);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

button:is(:hover, :active),
.button:is(:hover, :active) {
  opacity: 0.85;
}

.destructive {
  background: var(--error);
}

.secondary {
  margin-top: 12px;
  border-color: var(--outline);
  background: var(--surface);
  color: var(--text);
}
