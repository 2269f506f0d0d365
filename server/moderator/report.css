.badge {
  padding: 4px 10px;
  border-radius: 14px;
  background: var(--well);
  color: var(--brandInk);
  font-size: 0.75rem;
  font-weight: 600;
  text-transform: capitalize;
}

.badge.reason {
  background: var(--cautionWash);
  color: var(--cautionInk);
}

.badge[data-state='actioned'] {
  background: var(--goodWash);
  color: var(--goodInk);
}

.badge.suspended,
.badge[data-reason='unsafe'],
.badge[data-reason='underage'],
button[value='suspend']:not(.undo) {
  border-color: var(--alarmInk);
  background: var(--alarmWash);
  color: var(--alarmInk);
}

.badges time {
  margin-inline-start: auto;
}

dt {
  margin-bottom: 4px;
  color: var(--inkSoft);
  font-size: 0.8125rem;
  font-weight: 600;
}

dd + dt {
  margin-top: 12px;
}

/* Riders' text is clipped to its box, so that piled-up accents cannot cover the buttons. */
h2,
blockquote {
  overflow: hidden;
}

blockquote {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--well);
  white-space: pre-wrap;
}

dd img {
  width: 7rem;
  height: 7rem;
  border-radius: 14px;
  background: var(--well);
  object-fit: contain;
}

.conversation li {
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  margin-top: 8px;
}

.conversation .accused {
  align-items: flex-start;
}

.conversation blockquote {
  max-width: 84%;
  padding: 8px 14px;
}

.conversation li:not(.accused) blockquote {
  background: var(--band);
  color: var(--onBand);
}

summary {
  padding: 11px 0;
  color: var(--brandInk);
  font-weight: 600;
  cursor: pointer;
}

.log:has(li) {
  padding-top: 12px;
  border-top: 1px solid var(--hairline);
}

#found li {
  margin-top: 16px;
}
