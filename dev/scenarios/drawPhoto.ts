const PHOTO_WIDTH = 512;
const PHOTO_HEIGHT = 384;

/** Draws a landscape in colors derived from `index`, as a JPEG of a stored photo's size. */
export function drawPhoto(index: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(PHOTO_WIDTH, PHOTO_HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context.');

  const hue = (index * 47) % 360;
  context.fillStyle = `hsl(${hue} 70% 75%)`;
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  const circles = [
    { x: 330, y: 110, radius: 55, color: 'hsl(48 100% 70%)' },
    { x: 110, y: 480, radius: 270, color: `hsl(${hue + 120} 40% 50%)` },
    { x: 420, y: 540, radius: 290, color: `hsl(${hue + 140} 45% 38%)` },
  ];
  for (const { x, y, radius, color } of circles) {
    context.fillStyle = color;
    context.beginPath();
    context.arc(x, y, radius, 0, 2 * Math.PI);
    context.fill();
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
}
