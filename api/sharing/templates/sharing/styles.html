{% load static %}<style>
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 200 800;
  font-display: swap;
  src: url('{% static "sharing/PlusJakartaSans-Latin.woff2" %}') format('woff2');
}

:root {
  --header: #0e4a41;
  --on-header: #ffffff;
  --on-header-muted: #b9d6cf;
  --background: #ffffff;
  --card: #f3f5f4;
  --divider: #e2e7e5;
  --text: #14201d;
  --text-muted: #566460;
  --primary: #0f6355;
  --primary-soft: #e0f0eb;
  --warning: #7a4b00;
  --warning-soft: #fdf0d2;
  --gutter: max(12px, 50vw - 300px);
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0b2f2a;
    --on-header: #f2f7f5;
    --on-header-muted: #9dbfb7;
    --background: #101615;
    --card: #1b2422;
    --divider: #2a3633;
    --text: #eaf1ee;
    --text-muted: #9fb0ab;
    --primary: #6fd3bc;
    --primary-soft: #16382f;
    --warning: #f3c56b;
    --warning-soft: #3a2d10;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.4 'Plus Jakarta Sans', system-ui, sans-serif;
  word-spacing: 0.08em;
  overflow-wrap: anywhere;
}

h1 { font-size: 1.25rem; font-weight: 800; }
h2 { margin-bottom: 12px; font-size: 1rem; font-weight: 800; }
h3 { font-size: inherit; font-weight: 700; }

header { padding: 16px calc(var(--gutter) + 8px) 40px; background: var(--header); color: var(--on-header-muted); }
.brand { display: flex; align-items: center; gap: 8px; color: var(--on-header); font-size: 1.25rem; font-weight: 800; }
.overline { margin-top: 24px; font-size: 0.6875rem; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
.next-date { color: var(--on-header); font-size: 1.75rem; font-weight: 800; }

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  margin-top: -20px;
  padding: 12px var(--gutter) 24px;
  border-radius: 20px 20px 0 0;
  background: var(--background);
}

.card, .notice { padding: 12px 14px; border-radius: 16px; background: var(--card); }
.notice { background: var(--warning-soft); color: var(--warning); font-size: 0.8125rem; }
.muted, dt { color: var(--text-muted); font-size: 0.8125rem; }

dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  align-items: baseline;
  gap: 8px 16px;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.hearings { padding: 16px 8px; }
ol { list-style: none; }
li { position: relative; margin-left: 5px; padding: 0 0 20px 20px; border-left: 2px solid var(--divider); }
li:last-child { padding-bottom: 0; border-color: transparent; }
li::before { content: ''; position: absolute; left: -7px; width: 12px; height: 12px; border-radius: 6px; background: var(--primary); }
li p { margin-top: 4px; }
.hearing-heading { position: relative; top: -5px; display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 12px; margin-bottom: -5px; }
.badge { padding: 2px 8px; border-radius: 6px; background: var(--divider); color: var(--text-muted); font-size: 0.6875rem; font-weight: 700; }

footer { margin-top: auto; padding: 16px 8px 0; border-top: 1px solid var(--divider); }

.unavailable { display: grid; justify-items: center; gap: 12px; margin: auto; padding: 0 12px 48px; text-align: center; }
.unavailable p { color: var(--text-muted); text-wrap: balance; }
</style>
