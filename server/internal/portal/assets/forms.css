.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
  align-items: start;
  border: 0;
}

.wide {
  grid-column: 1 / -1;
}

.field {
  display: grid;
  gap: 4px;
}

.field label {
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.25rem;
}

.field-error {
  color: var(--error);
  font-size: 0.8125rem;
}

/* iOS zooms in on an input whose font is smaller than 16 px. */
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 11px 12px;
  border: 1px solid var(--input-border);
  border-radius: 14px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  outline-offset: -1px;
}

.field :is(input, textarea)[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field input:disabled {
  background: var(--raised);
}

.field input[type='file'] {
  padding: 6px;
  font-size: 0.875rem;
}

/* The two gradients draw the arrow. The browser's own ignores the padding. */
.field select {
  padding-right: 36px;
  appearance: none;
  background:
    linear-gradient(45deg, transparent 50%, currentcolor 50%) right 22px center / 6px 6px no-repeat,
    linear-gradient(-45deg, transparent 50%, currentcolor 50%) right 16px center / 6px 6px no-repeat
      var(--surface);
}
textarea {
  resize: vertical;
}

::placeholder {
  color: var(--secondary-text);
  opacity: 1;
}

::file-selector-button {
  margin-right: 12px;
  padding: 8px 12px;
  border: 0;
  border-radius: 9px;
  background: var(--raised);
  color: inherit;
  font: inherit;
  font-weight: 700;
}

/* Keeps the confirmation of the previous item in view above the input. */
#description {
  scroll-margin-top: 190px;
}

.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  margin-left: 2px;
  accent-color: var(--accent);
  outline-offset: 0;
}

form:has(#scope-all:checked) .selection {
  display: none;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: var(--raised);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.primary {
  min-height: 56px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1rem;
}

.button:hover {
  filter: brightness(0.96);
}

.button:active {
  filter: brightness(0.88);
}

.sticky-actions {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  margin-bottom: -12px;
  padding-block: 12px;
  border-top: 1px solid var(--border);
  background: var(--surface);
}

details.card {
  display: block;
  padding-block: 4px;
}

details.card[open] {
  padding-bottom: 16px;
}

summary {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
  color: var(--accent-text);
  font-weight: 700;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary.destructive {
  color: var(--error);
}

[open] > .expander .icon {
  transform: rotate(90deg);
}

@media (min-width: 720px) {
  .single-row {
    grid-template-columns: 1fr 7.5rem 7.5rem auto;
  }
  .single-row .wide {
    grid-column: auto;
  }
  .single-row .button {
    min-height: 48px;
    margin-top: calc(1.25rem + 4px);
  }
}
