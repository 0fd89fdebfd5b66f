<svg id="captcha_image" role="img" aria-label="CAPTCHA" width="150" height="44">
  <rect width="150" height="44" fill="#eceff1"/>
  <path d="M4 30Q40 4 76 24T146 14" fill="none" stroke="#90a4ae" stroke-width="2"/>
  <text x="14" y="31" rotate="-12 8 -4 14 -9 5" font-family="monospace" font-size="26" letter-spacing="5" fill="#37474f">{{ code }}</text>
</svg>
