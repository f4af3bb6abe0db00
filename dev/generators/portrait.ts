import sharp, { type Sharp } from 'sharp';

/** Where things are in one person's 900×1200 frame. */
export const PORTRAIT = { width: 900, height: 1200, centreX: 450, crownY: 250, eyesY: 470, chinY: 670 };

const OPEN_EYE = `
  <path d="M-32 2Q0 -24 32 2Q0 20 -32 2Z" fill="#f6f1ec"/>
  <circle r="13" cy="-1" fill="#4a2f1d"/><circle r="6" cy="-1" fill="#0d0907"/><circle r="2.5" cx="4" cy="-5" fill="#fff"/>
  <path d="M-33 2Q0 -25 33 2" fill="none" stroke="#2a1a12" stroke-width="4"/>`;
const CLOSED_EYE = '<path d="M-32 0Q0 16 32 0" fill="none" stroke="#2a1a12" stroke-width="5"/>';

function person(eye: string): string {
  const side = `
    <ellipse cx="140" cy="495" rx="20" ry="40" fill="#cf9672"/>
    <ellipse cx="60" cy="464" rx="44" ry="26" fill="#a9704f" opacity=".45" filter="url(#soft)"/>
    <g transform="translate(60 470)">${eye}</g>
    <path d="M24 434Q62 414 100 436" fill="none" stroke="#33200f" stroke-width="10" stroke-linecap="round"/>
    <ellipse cx="15" cy="553" rx="8" ry="4.5" fill="#6e3f2a"/>`;
  return `
    <path d="M-62 620H62V780H-62Z" fill="#c48a66"/>
    <path d="M-360 1400V930Q-350 810 -200 775L-66 725Q0 800 66 725L200 775Q350 810 360 930V1400Z" fill="#23365c"/>
    <path d="M-138 450Q-138 290 0 290Q138 290 138 450Q138 570 92 626Q50 670 0 670Q-50 670 -92 626Q-138 570 -138 450Z" fill="url(#skin)"/>
    ${side}<g transform="scale(-1 1)">${side}</g>
    <path d="M-14 475L-28 545Q0 570 28 545L14 475" fill="none" stroke="#a9704f" stroke-width="7" filter="url(#soft)"/>
    <path d="M-48 598Q-18 582 0 588Q18 582 48 598Q0 630 -48 598Z" fill="#b25a55"/>
    <path d="M-48 598Q0 607 48 598" fill="none" stroke="#6b2a28" stroke-width="3"/>
    <path d="M-142 470Q-185 250 0 250Q185 250 142 470Q130 390 95 355Q0 375 -95 350Q-130 390 -142 470Z" fill="#33200f"/>`;
}

/** People side by side, drawn so that the face and cut-out models accept them. */
export function portrait({ background = '#8fb8a8', people = 1, eyesClosed = false, tiltDegrees = 0 } = {}): Sharp {
  const { width, height, centreX, eyesY } = PORTRAIT;
  const figures = Array.from(
    { length: people },
    (_, index) =>
      `<g transform="translate(${index * width + centreX}) rotate(${tiltDegrees} 0 ${eyesY})">${person(eyesClosed ? CLOSED_EYE : OPEN_EYE)}</g>`,
  );
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width * people}" height="${height}">
      <radialGradient id="skin" r=".65"><stop stop-color="#f0c3a0"/><stop offset="1" stop-color="#cf9672"/></radialGradient>
      <filter id="soft" x="-50%" y="-50%" width="200%" height="200%"><feGaussianBlur stdDeviation="5"/></filter>
      <rect width="100%" height="100%" fill="${background}"/>${figures.join('')}
    </svg>`),
  ).removeAlpha();
}
