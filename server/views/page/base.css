/* The colour variables come from domain/brand/colors.ts. */

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url('/fonts/poppins-700.ttf');
}
@font-face {
  font-family: Montserrat;
  font-weight: 600;
  font-display: swap;
  src: url('/fonts/montserrat-600.ttf');
}
@font-face {
  font-family: Outfit;
  font-display: swap;
  src: url('/fonts/outfit-400.ttf');
}

:root {
  --display-font: Poppins, system-ui, sans-serif;
  --heading-font: Montserrat, system-ui, sans-serif;
  --body-font: Outfit, system-ui, sans-serif;
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
svg {
  display: block;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--ground);
  color: var(--text);
  font: 1rem/1.45 var(--body-font);
  overflow-wrap: anywhere;
}
h1 {
  font: 700 2rem/1.2 var(--display-font);
}
h2,
h3 {
  font: 600 1rem/1.4 var(--heading-font);
}
.caption {
  color: var(--secondary);
  font-size: 0.875rem;
}
.column {
  display: grid;
  width: 100%;
  max-width: 40rem;
  margin-inline: auto;
  padding-inline: 16px;
}

header {
  padding: 44px 4px 20px;
  background: linear-gradient(150deg, var(--accent-glow), transparent 65%) var(--surface);
}
header .column {
  gap: 4px;
}
main {
  gap: 20px;
  padding-block: 20px;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
nav a {
  flex: 1 1 9rem;
}
footer {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-top: auto;
  padding: 12px 16px 28px;
}
footer svg {
  width: 20px;
  color: var(--accent-text);
}

@media (min-width: 48rem) {
  header {
    padding: 72px 0 32px;
  }
  h1 {
    font-size: 2.75rem;
  }
  main {
    gap: 28px;
    padding-block: 32px;
  }
}
