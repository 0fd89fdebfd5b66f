.system-dialog {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: #0007;

  form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 16px 8px;
    width: 260px;
    padding: 22px;
    border-radius: 26px;
    background: var(--surface);
  }

  h2,
  input {
    grid-column: 1 / -1;
    margin: 0;
    font: 17px/24px var(--font-bold);
    text-align: center;
  }

  input {
    padding: 10px;
    border: 1px solid var(--divider);
    border-radius: 12px;
  }

  button {
    height: 44px;
    border: 0;
    border-radius: 22px;
    background: var(--primary-soft);
    color: var(--primary);
    font: 15px var(--font-bold);
    cursor: pointer;
  }
}

.web-view,
.pdf-view {
  flex: 1 1 0;
  width: 100%;
  min-height: 0;
  border: 0;
}

.web-view {
  background: #fff;
}

.pdf-view {
  overflow: auto;
  scrollbar-width: none;
  user-select: none;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 10px;
    background: #fff;
    cursor: zoom-in;
  }

  &[data-zoomed='true'] canvas {
    width: 200%;
    cursor: zoom-out;
  }
}

#notification-banner {
  display: contents;
}

.notification-banner {
  position: fixed;
  top: calc(anchor(--phone top) + 44px);
  left: calc(anchor(--phone left) + 10px);
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 2px 12px;
  width: calc(anchor-size(--phone width) - 20px);
  padding: 14px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 8px 28px #0005;
  color: var(--text);
  font: inherit;
  text-align: left;
  cursor: pointer;

  img {
    grid-row: span 2;
    width: 38px;
    border-radius: 10px;
    background: #0e4a41;
  }

  strong {
    font: 14px/20px var(--font-bold);
  }

  span {
    max-height: 6lh;
    overflow: hidden;
    font-size: 13px;
    line-height: 18px;
    white-space: pre-line;
  }
}
