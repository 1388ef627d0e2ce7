interface LogoOptions {
  lampColor: string;
  boatColor: string;
  /** Transparent when omitted. */
  backgroundColor?: string;
  /** Margin on each side, as a percentage of the mark's size. */
  marginPct?: number;
}

/** The mark as an SVG document: a masthead lamp above a boat, reflected in the water. */
export function createLogoSvg(options: LogoOptions): string {
  const { lampColor, boatColor, backgroundColor = 'none', marginPct = 0 } = options;
  const origin = -marginPct;
  const size = 100 + 2 * marginPct;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${size} ${size}">
  <rect x="${origin}" y="${origin}" width="${size}" height="${size}" fill="${backgroundColor}"/>
  <g fill="${lampColor}">
    <circle cx="50" cy="22" r="21" opacity="0.12"/>
    <circle cx="50" cy="22" r="14" opacity="0.26"/>
  </g>
  <g stroke="${boatColor}" stroke-linecap="round" fill="none">
    <path d="M50 28V70M50 63H32" stroke-width="2.6"/>
    <path d="M23 69L50 30L79 67" stroke-width="0.9"/>
  </g>
  <path d="M20 69Q52 71 82 66L74 78H25Z" fill="${boatColor}"/>
  <circle cx="50" cy="22" r="7.5" fill="${lampColor}"/>
  <path d="M36 84.5H64M42 91H58M47 97.5H53" stroke="${lampColor}" stroke-width="2.8" stroke-linecap="round"/>
</svg>`;
}
