import sharp from 'sharp';

const SCREEN = { width: 1170, height: 2532 };
const PIN = { left: 36, top: 300, width: 1098, height: 1500 };

/** Draws `picture` as a phone's PNG screenshot of an inspiration app, with a caption and a red button. */
export async function createPinScreenshot(picture: string | Buffer, background = 'white'): Promise<Buffer> {
  const roundedCorners = `<svg width="${PIN.width}" height="${PIN.height}"><rect width="100%" height="100%" rx="72"/></svg>`;
  const pin = await sharp(picture)
    .resize(PIN.width, PIN.height)
    .composite([{ input: Buffer.from(roundedCorners), blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const appFrame = `<svg width="${SCREEN.width}" height="${SCREEN.height}" fill="gray">
    <rect width="100%" height="100%" fill="${background}"/>
    <rect x="110" y="64" width="130" height="40" rx="20"/>
    <rect x="900" y="64" width="170" height="40" rx="20"/>
    <circle cx="108" cy="1910" r="60"/>
    <rect x="204" y="1886" width="420" height="48" rx="24"/>
    <rect x="48" y="2020" width="940" height="56" rx="28"/>
    <rect x="48" y="2110" width="620" height="56" rx="28"/>
    <rect x="345" y="2260" width="480" height="160" rx="80" fill="#E60023"/>
  </svg>`;
  return sharp(Buffer.from(appFrame))
    .composite([{ input: pin, left: PIN.left, top: PIN.top }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
