.vendor-number {
  display: grid;
  float: right;
  min-width: 76px;
  margin-left: 12px;
  padding: 8px 12px;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.75rem;
  text-align: center;
}

.vendor-number strong {
  font-size: 2rem;
  line-height: 1.15;
}

.back {
  display: inline-flex;
  gap: 4px;
  align-items: center;
  min-height: 44px;
  margin: -12px 0 0 -4px;
  font-weight: 700;
  text-decoration: none;
}

.card {
  display: grid;
  gap: 16px;
  padding: clamp(16px, 2vw, 20px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card-header,
.result {
  display: flex;
  flex-wrap: wrap;
  gap: 12px 16px;
  align-items: center;
}

/* The heading takes the free space beside the buttons. Buttons that wrap fill their line. */
.card-header > :first-child,
.result > :first-child {
  flex-grow: 999;
}

.actions {
  display: flex;
  flex-grow: 1;
  flex-wrap: wrap;
  gap: 8px;
}

.actions:empty {
  display: none;
}

.actions .button,
.result .button {
  flex-grow: 1;
}

.figures {
  display: flex;
  gap: 16px;
}

.figures .card {
  flex: auto;
  gap: 0;
  align-content: space-between;
}

.figures dt,
.terms dt {
  color: var(--secondary-text);
}

.figures dd {
  font-size: clamp(1.375rem, 6.5vw, 2rem);
  font-weight: 700;
  white-space: nowrap;
}

.terms {
  display: grid;
  gap: 12px;
  font-size: 0.875rem;
}

.terms div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  justify-content: space-between;
}

.terms dd {
  font-weight: 700;
}

.rows {
  margin-bottom: -8px;
  list-style: none;
}

.rows > li {
  border-top: 1px solid var(--border);
}

.rows.scrolling {
  max-height: 340px;
  overflow-y: auto;
}

.row {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}

.row > .icon {
  margin-left: -4px;
  color: var(--secondary-text);
}

.row[href]:is(:hover, :active) .row-text strong {
  color: var(--accent-text);
  text-decoration: underline;
}

.row-text {
  display: grid;
  flex: 1;
  hyphens: auto;
}

.row-end {
  display: grid;
  flex: none;
  gap: 4px;
  justify-items: end;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 12px;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-weight: 700;
}

/* The code below the description already ends in the item number. */
@media (max-width: 420px) {
  #items .tile {
    display: none;
  }
}

.badge {
  flex: none;
  width: fit-content;
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--neutral-tint);
  color: var(--neutral);
  font-size: 0.75rem;
  font-weight: 700;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  font-size: 0.875rem;
}

.success,
.sold {
  background: #10b98126;
  color: var(--success);
}

.info,
.labeled,
.offered {
  background: #3b82f620;
  color: var(--info);
}

.warning,
.unlabeled,
.disputed,
.missing {
  background: #f59e0b26;
  color: var(--warning);
}

.error,
.button.error {
  background: #ef444426;
  color: var(--error);
}

.state {
  display: grid;
  gap: 12px;
  justify-items: center;
  padding-block: 32px;
  text-align: center;
}

.state > .icon {
  width: 64px;
  height: 64px;
  padding: 18px;
  border-radius: 50%;
  overflow: visible;
  background: var(--accent-tint);
  color: var(--accent-text);
}

.state p {
  max-width: 44ch;
  text-wrap: balance;
  color: var(--secondary-text);
}

.state .button {
  margin-block: 8px;
  padding-inline: 24px;
}
