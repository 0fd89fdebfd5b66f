@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

:root {
  color-scheme: light dark;
  --page: light-dark(#e7ecea, #070b0a);
  --surface: light-dark(#ffffff, #151d1b);
  --card: light-dark(#f3f5f4, #1f2a27);
  --divider: light-dark(#d5dcd9, #2f3d39);
  --text: light-dark(#14201d, #eaf1ee);
  --text-muted: light-dark(#566460, #9fb0ab);
  --primary: light-dark(#0f6355, #6fd3bc);
  --on-primary: light-dark(#ffffff, #06251f);
  --primary-soft: light-dark(#e0f0eb, #16382f);
  --accent: light-dark(#b3261e, #ff9c92);
  --font-bold: PlusJakartaSans-Bold, sans-serif;
}

body {
  display: flex;
  justify-content: center;
  gap: 48px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--page);
  color: var(--text);
  font-family: PlusJakartaSans-Medium, sans-serif;
}
