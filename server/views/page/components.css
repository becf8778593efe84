.card {
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.day {
  display: grid;
  gap: 10px;
}
.day h2 {
  display: flex;
  align-items: center;
  gap: 8px;
}
.day h2::before {
  content: '';
  width: 4px;
  height: 16px;
  border-radius: 2px;
  background: var(--accent-text);
}

.session {
  border-left: 4px solid var(--edge);
}
.session-row {
  display: grid;
  grid-template-columns: 1fr auto;
  padding: 14px 16px;
  border-radius: 20px;
}
.session-row > * {
  grid-column: 1;
}
.session-row .places {
  justify-self: start;
  margin-top: 8px;
}
.session-row .aside,
[open] .places {
  grid-area: 1 / 2 / 3;
  align-self: center;
  margin: 0 0 0 12px;
}
[open] .places {
  grid-row-end: 2;
}
[open] summary .caption {
  grid-column-end: 3;
}
summary.session-row .aside {
  grid-row-end: 4;
}
[open] .aside,
summary::-webkit-details-marker {
  display: none;
}
summary {
  cursor: pointer;
}
.session form {
  padding: 0 16px 16px;
}

.pill {
  padding: 4px 10px;
  border-radius: 999px;
  font: 600 0.75rem/1.35 var(--heading-font);
}
.success {
  background: var(--paid-ground);
  color: var(--paid);
}
.warning {
  background: var(--warning-ground);
  color: var(--warning);
}
.neutral {
  background: var(--accent-tint);
  color: var(--accent-text);
}
.unavailable {
  background: var(--free-ground);
  color: var(--free);
}

form {
  display: grid;
  gap: 12px;
  text-align: start;
}
.field {
  display: grid;
  gap: 4px;
}
label {
  font: 600 0.8125rem/1.4 var(--heading-font);
}
input {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input:focus-visible {
  outline-offset: -2px;
}
input[aria-invalid] {
  border: 2px solid var(--due);
  outline-color: var(--due);
}
.error {
  color: var(--due);
}

.button {
  display: grid;
  place-items: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid var(--muted);
  border-radius: 12px;
  color: var(--accent-text);
  font: 600 0.9375rem/1.3 var(--heading-font);
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  background-color: var(--accent-tint);
}
.button:active,
summary:active {
  opacity: 0.75;
}
.button.primary {
  min-height: 52px;
  border: 0;
  background: linear-gradient(110deg, var(--accent), var(--accent-end)) var(--accent);
  color: var(--on-accent);
}
.button.danger {
  border-color: var(--due);
  background: var(--due-ground);
  color: var(--due);
}

.message {
  display: grid;
  gap: 8px;
  padding: 28px 20px 24px;
  border-radius: 24px;
  text-align: center;
}
.message h2 {
  font: 700 1.5rem/1.3 var(--display-font);
}
.message p {
  text-wrap: balance;
  color: var(--secondary);
}
.message form {
  margin-top: 12px;
}
.message-session {
  margin-top: 12px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}
.badge {
  justify-self: center;
  width: 72px;
  margin-bottom: 4px;
  padding: 12px;
  border-radius: 50%;
}
