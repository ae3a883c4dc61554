* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 66em;
  margin: 0 auto;
  padding: 1em;
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.5 Book,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: inherit;
}
ol,
ul {
  list-style: none;
}
h1 {
  font-size: 1.75em;
  font-weight: 800;
  line-height: 1.2;
}
h2 {
  font-size: 1.125em;
  font-weight: 800;
}
h3 {
  margin-top: 0.9em;
  font-size: 1em;
  font-weight: 800;
}
small,
figcaption,
.quiet {
  color: var(--caption);
  font-size: 0.875em;
}
footer {
  margin-top: 2em;
}
.label {
  color: var(--caption);
  font-size: 0.8125em;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5em;
}
nav a,
.button {
  padding: 0.85em 1.3em;
  border: 1px solid var(--hairline);
  border-radius: var(--corner-pill);
  background: var(--card);
  font-size: 0.875em;
  font-weight: 700;
  text-decoration: none;
}
nav a:hover,
.rows a:hover {
  background: var(--selection);
}
nav .home {
  margin-right: auto;
}
.button {
  border: 0;
  background: var(--primary);
  color: var(--onPrimary);
}

.sheet,
.overview {
  margin-top: 1.5em;
}
.sheet + .sheet {
  margin-top: 4em;
}
:is(.sheet, .overview) > * + * {
  margin-top: 1em;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.75em;
}
header > div {
  flex: 1 1 14em;
}
.card {
  padding: 1em;
  border-radius: var(--corner-l);
  background: var(--card);
}
.chip {
  flex: none;
  padding: 0.2em 0.85em;
  border-radius: var(--corner-pill);
  background: var(--well);
  font-size: 0.8125em;
  font-weight: 700;
}
.free {
  background: var(--selection);
}
.warning {
  background: var(--warningGround);
  color: var(--warning);
}
.error {
  background: var(--danger);
  color: var(--onDanger);
}
.notice {
  border: 1px solid var(--outline);
}
.remarks {
  display: grid;
  gap: 0.4em;
}
.remarks li {
  padding: 0.5em 1em;
  border-radius: var(--corner-m);
}
.remarks b {
  margin-right: 0.4em;
}
.remarks small {
  display: inline-block;
  color: inherit;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0.6em 1.5em;
  padding: 0.8em 1.25em;
  border-radius: var(--corner-l);
  background: var(--slate);
  color: var(--onSlate);
}
.figures div {
  flex: 1 1 auto;
}
.figures dt {
  color: var(--onSlateCaption);
  font-size: 0.8125em;
}
.figures dd {
  font-size: 1.25em;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}

.views,
.texts {
  display: flex;
  flex-wrap: wrap;
  gap: 1em;
}
.views {
  align-items: start;
}
.views > *,
.texts > section {
  flex: 1 1 18em;
}
.texts > p {
  flex-basis: 100%;
}
.texts p + p {
  margin-top: 0.4em;
}
figcaption,
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1em;
}
figcaption {
  margin-top: 0.3em;
}
.card figcaption {
  justify-content: space-between;
}

.rows {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(26em, 100%), 1fr));
  gap: 0 1.5em;
}
.rows li {
  border-bottom: 1px solid var(--hairline);
  break-inside: avoid;
}
.rows a {
  display: flex;
  align-items: center;
  gap: 0.75em;
  height: 100%;
  padding: 0.625em 0.25em;
  text-decoration: none;
}
.rows .name {
  display: grid;
  flex: 1;
  line-height: 1.35;
}
