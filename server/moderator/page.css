* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 3px solid var(--brandInk);
  outline-offset: 2px;
}

body {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 46rem);
  justify-content: center;
  padding: 24px 16px 48px;
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.55 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.875rem;
  line-height: 1.2;
}

@media (width < 30rem) {
  h1 {
    font-size: 1.375rem;
  }
}

h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}

ol {
  padding: 0;
  list-style: none;
}

label {
  font-weight: 600;
}

form,
.card,
#queue,
#reports {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.row,
.band {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.band {
  justify-content: space-between;
  padding: 24px;
  border-radius: 24px;
  background: var(--band);
  color: var(--onBand);
}

.band button {
  border-color: var(--bandOutline);
  outline-color: var(--onBand);
  background: var(--bandChip);
  color: inherit;
}

.overline {
  color: var(--onBandWarm);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-transform: uppercase;
}

.card,
dialog {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--panel);
  color: inherit;
  box-shadow: 0 6px 14px var(--shade);
}

dialog {
  width: min(26rem, 100% - 32px);
  margin: auto;
  border-radius: 28px;
}

dialog::backdrop {
  background: var(--scrim);
}

.soft {
  color: var(--inkSoft);
  font-size: 0.8125rem;
}

.problem {
  color: var(--alarmInk);
  font-weight: 600;
}

/* A live region must stay in the page while it is empty, but should not leave a gap. */
.problem:empty,
[role='log']:not(:has(li)) {
  position: absolute;
}

button,
input {
  min-height: 44px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--panel);
  color: inherit;
  font: inherit;
}

form :is(button, input) {
  min-height: 54px;
  border-radius: 18px;
  font-size: 1rem;
}

label + input {
  margin-top: -8px;
}

button {
  color: var(--brandInk);
  font-weight: 600;
  cursor: pointer;
}

button:active,
[aria-busy='true'] button {
  opacity: 0.7;
}

.primary {
  border-color: var(--actionEdge);
  background: var(--action);
  color: var(--onAction);
}

.danger {
  border-color: var(--alarm);
  background: var(--alarm);
  color: var(--onAlarm);
}

.chip {
  border-radius: 999px;
  color: var(--ink);
}

.chip[aria-pressed='true'] {
  border-color: var(--actionEdge);
  background: var(--actionWash);
  color: var(--actionInk);
}

.chip[aria-pressed='true']::before {
  content: '✓ ' / '';
}

#refresh {
  margin-inline-start: auto;
}
