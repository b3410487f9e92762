.picker {
  padding: 0 calc(2 * var(--gap)) var(--gap);
  font-family: system-ui, sans-serif;
}

.picker .rdp-root {
  --rdp-accent-color: var(--fill);
  --rdp-day-height: var(--target);
  --rdp-day-width: auto;
  --rdp-day_button-height: calc(var(--target) - 2px);
  --rdp-day_button-width: 100%;
  --rdp-day_button-border: none;
  --rdp-day_button-border-radius: var(--radius);
  --rdp-selected-border: none;
  --rdp-nav-height: var(--target);
  --rdp-nav_button-height: var(--target);
  --rdp-nav_button-width: var(--target);
  --rdp-weekday-opacity: 1;
  --rdp-weekday-padding: var(--gap) 0;
}

.picker .rdp-months,
.picker .rdp-month,
.picker .rdp-month_grid {
  width: 100%;
  max-width: none;
  table-layout: fixed;
}

.picker .rdp-month_caption {
  padding-inline: var(--gap);
  font-size: 1.15em;
  font-weight: inherit;
}

.picker .rdp-weekday {
  color: var(--muted);
}

.picker .rdp-selected {
  font-size: inherit;
  font-weight: inherit;
}

.picker button {
  border-radius: var(--radius);
}

.picker button:hover {
  background: var(--hover);
}

.picker .rdp-selected .rdp-day_button {
  color: var(--on-fill);
  background: var(--fill);
}

.time-input,
.time-digits {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--gap);
}

.time-digits {
  font-size: 1.6em;
}

.number-segment,
.day-periods {
  display: grid;
}

.day-periods {
  gap: var(--gap);
  margin-inline-start: var(--gap);
}

.number-segment input,
.number-segment button {
  box-sizing: border-box;
  width: calc(1.6 * var(--target));
  height: var(--target);
  border: none;
  border-radius: var(--radius);
}

.number-segment input {
  color: var(--on-tint);
  background: var(--tint);
  font: inherit;
  text-align: center;
}

.number-segment button {
  display: grid;
  place-items: center;
  background: none;
  cursor: pointer;
}
