import { icons as emojiSet } from '@iconify-json/fluent-emoji-flat';

import type { EmojiLayer, SymbolLayer } from './symbolLayers';

const CANVAS_SIZE = 100;
const CANVAS_MARGIN = 4;
const VIEW_BOX_SIZE = CANVAS_SIZE + 2 * CANVAS_MARGIN;
const EMOJI_VIEW_BOX_SIZE = 32;

// Blurs the layer's alpha and thresholds it at 0.05, which dilates the shape by about 2.2 units.
// The threshold is a steep ramp instead of a step, so that the edge is antialiased.
const OUTLINE_FILTER = `
  <filter id="outline" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB"
      x="${-CANVAS_MARGIN}" y="${-CANVAS_MARGIN}" width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}">
    <feGaussianBlur in="SourceAlpha" stdDeviation="1.3"/>
    <feComponentTransfer result="dilatedAlpha">
      <feFuncA type="linear" slope="30" intercept="-1"/>
    </feComponentTransfer>
    <feFlood flood-color="#2B2420"/>
    <feComposite in2="dilatedAlpha" operator="in"/>
    <feMerge><feMergeNode/><feMergeNode in="SourceGraphic"/></feMerge>
  </filter>`;

function buildEmojiMarkup({ emojiName, x, y, size, rotationDegrees }: EmojiLayer): string {
  const emoji = emojiSet.icons[emojiName];
  if (!emoji) {
    throw new Error(`emojiName "${emojiName}" is not in Fluent Emoji Flat.`);
  }
  const center = EMOJI_VIEW_BOX_SIZE / 2;
  const transform = [
    `translate(${x} ${y})`,
    `scale(${size / EMOJI_VIEW_BOX_SIZE})`,
    `rotate(${rotationDegrees} ${center} ${center})`,
  ].join(' ');
  return `<g transform="${transform}">${emoji.body}</g>`;
}

function buildLayerMarkup(layer: SymbolLayer): string {
  const markup = 'svg' in layer ? layer.svg : buildEmojiMarkup(layer);
  return `<g filter="url(#outline)">${markup}</g>`;
}

/** Returns an SVG document that stacks `layers` back to front, each with its own outline. */
export function buildSymbolSvg(layers: readonly SymbolLayer[]): string {
  const viewBox = `${-CANVAS_MARGIN} ${-CANVAS_MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">
    <defs>${OUTLINE_FILTER}</defs>${layers.map(buildLayerMarkup).join('')}
  </svg>`;
}
