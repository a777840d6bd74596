.page {
  --accent: #0a4aad;
  --accent-tint: #e8f1fe;
  --foreground: #0f172a;
  --muted: #3f4d63;
  --outline: #64748b;
  --divider: #e2e8f0;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 28px;
  min-width: 0;
  padding: 16px;
  background: var(--divider);
  color: var(--foreground);
  font: 15px/1.3 'Atkinson Hyperlegible Next', sans-serif;
}

main,
.panel {
  box-sizing: border-box;
  height: 100%;
  max-height: 860px;
}

main {
  flex: none;
  padding: 8px;
  border-radius: 28px;
  background: var(--foreground);
  box-shadow: 0 12px 32px rgb(15 23 42 / 25%);
}

iframe {
  display: block;
  width: 390px;
  height: 100%;
  border: 0;
  border-radius: 20px;
  background: white;
}

.panel {
  display: flex;
  flex: 0 1 580px;
  flex-direction: column;
  gap: 10px;
  overflow-y: auto;
}

h1 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
}

p,
small {
  margin: 0;
  color: var(--muted);
}

fieldset,
.log {
  display: flex;
  gap: 8px;
  min-width: 0;
  margin: 0;
  padding: 12px 16px;
  border: 0;
  border-radius: 14px;
  background: white;
}

fieldset {
  flex-wrap: wrap;
  align-items: end;
}

/* A floated legend is laid out as an ordinary child of its fieldset. */
legend,
h2 {
  float: left;
  width: 100%;
  margin: 0;
  padding: 0;
  font-size: 16px;
  font-weight: 700;
}

.field {
  display: flex;
  flex: 1 1 140px;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
  color: var(--muted);
}

.field.wide {
  flex-basis: 100%;
}

select,
.field input,
.toggle,
button {
  box-sizing: border-box;
  height: 36px;
  padding: 0 10px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: white;
  color: var(--foreground);
  font: inherit;
  text-overflow: ellipsis;
}

.toggle {
  display: flex;
  align-items: center;
  gap: 4px;
  accent-color: var(--accent);
  cursor: pointer;
}

button,
.toggle:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-tint);
  color: var(--accent);
}

button {
  font-weight: 700;
  cursor: pointer;
}

button:active {
  background: var(--accent);
  color: white;
}

fieldset:disabled {
  opacity: 0.6;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.log {
  flex: 1;
  flex-direction: column;
  min-height: 96px;
}

[role='log'] {
  overflow-y: auto;
}

.entry {
  display: grid;
  grid-template-columns: 84px 1fr auto;
  align-items: baseline;
  gap: 8px;
  padding: 5px 0;
  border-top: 1px solid var(--divider);
  overflow-wrap: anywhere;
}

/* A window that shrinks below the size at which index.js shows the panel. */
@media (width < 760px), (height < 500px) {
  .page,
  main,
  iframe {
    width: 100%;
    max-height: none;
    padding: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
