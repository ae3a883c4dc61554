/* Lengths are in em, so that a whole sheet shrinks with the size that printSizePt chose for it. */
@page {
  size: A4;
  margin: 12mm;
}
@media print {
  body {
    max-width: none;
    padding: 0;
    background: none;
    font-size: 9pt;
    line-height: 1.35;
    print-color-adjust: exact;
  }
  nav,
  footer,
  .button {
    display: none;
  }
  h3 {
    margin-top: 0.5em;
    break-after: avoid;
  }
  .sheet,
  .sheet + .sheet {
    margin: 0;
    font-size: var(--print-size);
    --corner-l: var(--corner-s);
    --corner-m: var(--corner-s);
  }
  .sheet + .sheet {
    break-before: page;
  }
  .sheet > * + * {
    margin-top: 0.7em;
  }
  .card {
    padding: 0;
    background: none;
  }
  .remarks li {
    padding-block: 0.25em;
  }
  .figures {
    padding-block: 0.5em;
    background: var(--ground);
    color: inherit;
  }
  .figures dt {
    color: var(--caption);
  }
  .views > * {
    flex: 0 1 32em;
    max-width: calc(50% - 0.5em);
  }
  .texts {
    gap: 0.5em 2em;
  }
  .texts p + p {
    margin-top: 0;
    text-indent: 1em;
  }
}
