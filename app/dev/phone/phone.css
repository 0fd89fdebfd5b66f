#phone {
  --inset-top: 47px;
  --inset-bottom: 20px;
  --height: min(844px, 100dvh - 40px);
  --margin-top: round(down, (100dvh - var(--height)) / 2, 1px);
  position: relative;
  anchor-name: --phone;
  flex: none;
  width: 390px;
  height: var(--height);
  margin-top: var(--margin-top);
  border-radius: 36px;
  background: var(--surface);
  box-shadow:
    0 0 0 9px #111716,
    0 0 0 10px #46524e,
    0 24px 60px #0004;
  /* Makes the frame the containing block of a Modal, which has `position: fixed`. */
  contain: strict;
}

@media (width < 500px) {
  #phone {
    --height: 100dvh;
    width: 100vw;
    border-radius: 0;
    box-shadow: none;
  }
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
}

#phone :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the window's insets from this element's padding and subtracts the app's distance from each edge. */
#phone > [style*='safe-area-inset-top'] {
  padding-top: calc(var(--margin-top) + var(--inset-top)) !important;
  padding-bottom: calc(100dvh - var(--margin-top) - var(--height) + var(--inset-bottom)) !important;
}

/* In an inactive screen with `display: none`, FlashList measures each row as 0 high and mounts all of them. */
#app [style*='display: none']:has(> [aria-hidden='true']) {
  display: flex !important;
}

#app [style*='display: none']:has(> [aria-hidden='true']),
#app [style*='display: none']:has(> [aria-hidden='true']) * {
  visibility: hidden !important;
}

.status-bar,
.home-indicator {
  position: absolute;
  z-index: 20000;
  pointer-events: none;
}

.status-bar {
  inset: 0 28px auto 34px;
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  color: #fff;
  font: 15px var(--font-bold);
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-indicator {
  inset: auto calc(50% - 62px) 7px;
  height: 4px;
  border-radius: 2px;
  background: var(--text);
}
