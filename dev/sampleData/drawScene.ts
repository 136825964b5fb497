import times from 'lodash/times';

import { buildHillPath } from '@/components/sky/hillGeometry';
import type { SkyPhase } from '@/domain/forecast/skyLight';

import type { Random } from './random';

const HORIZON_Y = 470;

const PALETTES: Record<SkyPhase, { top: string; middle: string; horizon: string; light: string }> =
  {
    dawn: { top: '#2B3A67', middle: '#C77D8B', horizon: '#FFD08A', light: '#FFF3D1' },
    day: { top: '#14507F', middle: '#5FA9D6', horizon: '#DCEEF2', light: '#FFFBE8' },
    dusk: { top: '#231B4A', middle: '#A8486B', horizon: '#FF9A52', light: '#FFE0A3' },
    night: { top: '#060C22', middle: '#16295A', horizon: '#3B5A96', light: '#E9EEF5' },
  };

function drawPine(x: number, height: number): string {
  return times(4, (tier) => {
    const halfWidth = Math.round(height * (0.09 + tier * 0.04));
    const top = Math.round(HORIZON_Y - height + tier * height * 0.2);
    return `M${x} ${top}l${halfWidth} ${Math.round(height * 0.4)}h${-2 * halfWidth}Z`;
  }).join('');
}

function drawBoat(x: number): string {
  return `<g transform="translate(${x} 560)" fill="#0A111C">
    <path d="M-120 -18Q0 -4 130 -26Q100 16 60 16H-104Z"/>
    <path d="M-34 -8l4 -52q14 -14 28 0l26 14l-4 9l-20 -8l2 38Z"/>
    <circle cx="-15" cy="-79" r="12"/><path d="M-34 -84h40l-12 -10h-17Z"/>
    <path d="M18 -40Q110 -170 210 -150" fill="none" stroke="#0A111C" stroke-width="3"/>
    <path d="M210 -150L250 20" stroke="#FFF" stroke-opacity=".4"/>
    <ellipse cy="24" rx="130" ry="9" opacity=".3"/>
  </g>`;
}

/** Returns an SVG illustration of a lake, which stands in for a trip photo. */
export function drawScene(skyPhase: SkyPhase, random: Random): string {
  const { top, middle, horizon, light } = PALETTES[skyPhase];
  const lightX = random.getInteger(620, 860);
  const lightY = skyPhase === 'day' || skyPhase === 'night' ? 230 : 320;
  const ridges = [170, 100, 44].map((maxHeight, index) => {
    const path = buildHillPath({
      seed: random.createId(),
      width: 1200,
      baselineY: HORIZON_Y,
      maxHeight,
      segmentCount: 4 + index,
    });
    return `<path d="${path}" fill="${top}" opacity="${0.3 + index * 0.25}"/>`;
  });
  const pines = times(9, (index) =>
    drawPine(index * 42, random.getInteger(200, 280) - index * 20),
  ).join('');
  const ripples = times(12, (index) => {
    const width = random.getInteger(50, 110) + index * 10;
    return `<rect x="${lightX - width / 2 + random.getInteger(-14, 14)}" y="${HORIZON_Y + 14 + index * 22}" width="${width}" height="5" rx="2" fill="${light}" opacity="${(0.7 - index * 0.055).toFixed(2)}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 1200 900">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${top}"/><stop offset=".3" stop-color="${middle}"/><stop offset=".5" stop-color="${horizon}"/><stop offset=".66" stop-color="${middle}"/><stop offset="1" stop-color="${top}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="${light}" stop-opacity=".6"/><stop offset="1" stop-color="${light}" stop-opacity="0"/></radialGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>
    <circle cx="${lightX}" cy="${lightY}" r="210" fill="url(#glow)"/><circle cx="${lightX}" cy="${lightY}" r="52" fill="${light}"/>
    ${[...ridges, ...ripples].join('')}
    <path d="${pines}" fill="#0A111C"/><path d="${pines}" fill="#0A111C" opacity=".3" transform="matrix(1 0 0 -1 0 ${2 * HORIZON_Y})"/>
    ${drawBoat(random.getInteger(440, 560))}
  </svg>`;
}
