export const SCENE = { width: 640, height: 360 };

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function pump(x: number, seconds: number): string {
  const spokes = repeat(3, (n) => `<path d="M-15 0H15" transform="rotate(${n * 60})"/>`);
  return `<g transform="translate(${x} 0)">
    <path d="M40 214V112" stroke="#2f6f5a" stroke-width="20"/>
    <path d="M24 186H56M24 134H56" stroke="#23513f" stroke-width="7"/>
    <circle cx="40" cy="160" r="13" fill="none" stroke="#b3382c" stroke-width="4"/>
    <rect x="-4" y="272" width="176" height="16" fill="#3b4148"/>
    <rect x="72" y="212" width="92" height="60" rx="10" fill="#35618f"/>
    ${repeat(6, (n) => `<path d="M${90 + n * 12} 217V267" stroke="#284a6d" stroke-width="3"/>`)}
    <circle cx="40" cy="240" r="36" fill="#2f6f5a"/><circle cx="40" cy="240" r="20" fill="#1b2b27"/>
    <g transform="translate(40 240) rotate(${(seconds * 170) % 360})" stroke="#c9d1d6" stroke-width="4">
      ${spokes}
    </g>
  </g>`;
}

/** An SVG of the room at that moment: turning pumps and fan, a gauge, and an alarm beacon. */
export function pumpRoom(now: number, alarming: boolean): string {
  const seconds = now / 1000;
  const flashing = alarming && seconds % 1 < 0.5;
  const needle = (alarming ? 70 : -30) + 8 * Math.sin(seconds * 2);
  const blades = repeat(
    4,
    (n) => `<ellipse cy="-16" rx="8" ry="15" transform="rotate(${n * 90})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCENE.width}" height="${SCENE.height}">
    <rect width="640" height="360" fill="#aab2b4"/>
    <rect y="170" width="640" height="90" fill="#7f9390"/>
    <rect y="260" width="640" height="100" fill="#5d6668"/>
    <path d="M0 304H640" stroke="#d9b23a" stroke-width="6" stroke-dasharray="26 14"/>
    <path d="M0 104H470V0" fill="none" stroke="#2f6f5a" stroke-width="22" stroke-linejoin="round"/>
    ${pump(50, seconds)}${pump(270, seconds + 0.2)}
    <circle cx="200" cy="104" r="23" fill="#f1f1ec" stroke="#30363b" stroke-width="5"/>
    <path d="M200 104v-17" stroke="#b3382c" stroke-width="3" transform="rotate(${needle} 200 104)"/>
    <rect x="522" y="52" width="76" height="76" rx="4" fill="#30363b"/>
    <g transform="translate(560 90) rotate(${(seconds * 140) % 360})" fill="#9aa4aa">${blades}</g>
    <rect x="516" y="166" width="88" height="112" rx="3" fill="#d3d7d6" stroke="#4a5258" stroke-width="2"/>
    <rect x="530" y="182" width="60" height="24" fill="#1b2b27"/>
    ${repeat(3, (n) => `<circle cx="${540 + n * 20}" cy="226" r="5" fill="#3f9a63"/>`)}
    <path d="M548 166v-10a12 12 0 0 1 24 0v10z" fill="${flashing ? '#ff3b30' : '#6e2a26'}"/>
    <rect width="640" height="360" fill="#ff3b30" opacity="${flashing ? 0.14 : 0}"/>
  </svg>`;
}
