#panel {
  flex: 0 1 600px;
  max-width: calc(100vw - 490px);
  font-size: 13px;
  line-height: 18px;

  * {
    box-sizing: border-box;
    margin: 0;
  }

  aside {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
    align-content: start;
    gap: 12px;
    height: 100dvh;
    padding: 28px 8px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  header {
    grid-column: 1 / -1;
  }

  h1 {
    font:
      22px/30px PlusJakartaSans-ExtraBold,
      sans-serif;
  }

  h2 {
    font: 14px/20px var(--font-bold);
  }

  strong {
    font: 1em var(--font-bold);
  }

  a {
    color: var(--primary);
  }

  .column,
  .section-body,
  form,
  ul {
    display: flex;
    flex-direction: column;
    gap: 8px;
    min-width: 0;
  }

  .column {
    gap: 12px;
  }

  summary {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 12px 16px;
    cursor: pointer;
  }

  summary > svg {
    margin-left: auto;
    color: var(--text-muted);
  }

  [open] > summary > svg {
    rotate: 180deg;
  }

  .count {
    padding: 0 7px;
    border-radius: 9px;
    background: var(--primary-soft);
    color: var(--primary);
    font: 11px/18px var(--font-bold);
  }

  .section-body {
    padding: 0 16px 14px;
  }

  output:empty {
    display: none;
  }

  details {
    border-radius: 16px;
    background: var(--surface);
  }

  .hint {
    color: var(--text-muted);
    font-size: 12px;
    overflow-wrap: anywhere;
  }

  .error {
    color: var(--accent);
  }

  button,
  input,
  select {
    min-width: 0;
    min-height: 32px;
    padding: 0 10px;
    border: 1px solid var(--divider);
    border-radius: 8px;
    background: var(--surface);
    color: inherit;
    font: inherit;
  }

  button {
    border: 0;
    background: var(--primary-soft);
    color: var(--primary);
    font-family: var(--font-bold);
    cursor: pointer;
  }

  button:hover {
    filter: brightness(0.96);
  }

  button:is(:active, :disabled) {
    opacity: 0.6;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .actions > * {
    flex: auto;
  }

  .setting,
  .copy {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 32px;
  }

  .setting > select {
    width: 120px;
  }

  .setting > input {
    width: 184px;
  }

  .setting > [type='checkbox'] {
    width: 40px;
    min-height: 24px;
    border: 0;
    border-radius: 12px;
    background: radial-gradient(circle, var(--surface) 8.5px, transparent 9.5px) left / 24px no-repeat #82908b;
    appearance: none;
    cursor: pointer;
    transition: background 0.15s;
  }

  .setting > :checked {
    background-color: var(--primary);
    background-position: right;
  }

  .copy {
    background: var(--card);
    color: inherit;
    font-family: inherit;
    user-select: text;
  }

  .sign-in-code {
    display: grid;
    place-content: center;
    justify-items: center;
    min-height: 76px;
    padding: 8px;
    border-radius: 12px;
    background: var(--primary-soft);
    text-align: center;
  }

  .sign-in-code .copy {
    background: none;
    color: var(--primary);
    font: 30px/38px var(--font-bold);
    letter-spacing: 4px;
  }

  ul {
    max-height: 260px;
    padding: 0;
    overflow-y: auto;
    list-style: none;
    scrollbar-width: thin;
  }

  li {
    padding: 8px 10px;
    border-radius: 8px;
    background: var(--card);
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  .panel-toggle {
    display: none;
  }
}

@media (width < 800px) {
  #panel {
    display: contents;

    aside {
      position: fixed;
      inset: 0;
      padding-inline: 20px;
      background: var(--page);
    }

    .panel-toggle {
      position: fixed;
      top: 10px;
      left: calc(50% - 44px);
      z-index: 1;
      display: block;
      width: 88px;
      min-height: 26px;
      border-radius: 13px;
      background: #000;
      color: #fff9;
    }

    .panel-toggle::before {
      content: '···';
    }

    [aria-expanded='false'] + aside {
      display: none;
    }
  }
}
