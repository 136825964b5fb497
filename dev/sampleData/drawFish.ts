import times from 'lodash/times';

import type { Random } from './random';
import type { SampleSpecies } from './species';

type Appearance = SampleSpecies['appearance'];

const WATER_COLORS = [
  { surface: '#3E9C94', bottom: '#07262F' },
  { surface: '#3F8FB8', bottom: '#081F36' },
  { surface: '#6FA37A', bottom: '#0C2A26' },
];

function drawPattern({ pattern, backColor, bodyRadius }: Appearance, random: Random): string {
  if (pattern === 'bars') {
    return times(
      7,
      (index) =>
        `<ellipse cx="${-250 + index * 64}" cy="-60" rx="14" ry="${bodyRadius * 0.8}" fill="${backColor}" opacity=".5"/>`,
    ).join('');
  }
  if (pattern === 'stripe') {
    return times(
      16,
      (index) =>
        `<ellipse cx="${-320 + index * 33}" cy="${random.getInteger(-8, 8)}" rx="22" ry="${random.getInteger(10, 24)}" fill="${backColor}" opacity=".6"/>`,
    ).join('');
  }
  const [color, stretch] = pattern === 'lightSpots' ? ['#EEF0B8', 2] : ['#3A2414', 1];
  return times(54, () => {
    const radius = random.getInteger(4, 8);
    return `<ellipse cx="${random.getInteger(-320, 190)}" cy="${random.getInteger(-bodyRadius, 36)}" rx="${radius * stretch}" ry="${radius}" fill="${color}" opacity=".7"/>`;
  }).join('');
}

function drawBody(appearance: Appearance, random: Random): string {
  const { bodyRadius: radius, backColor, flankColor, finColor } = appearance;
  const outline = `M400 6C340 ${-radius * 0.6} 200 ${-radius} 50 ${-radius}C-120 ${-radius} -220 -46 -330 -38V38C-220 46 -120 ${radius} 60 ${radius}C210 ${radius} 350 ${radius * 0.55} 400 6Z`;
  return `
    <linearGradient id="skin" x2="0" y2="1"><stop stop-color="${backColor}"/><stop offset=".5" stop-color="${flankColor}"/><stop offset=".9" stop-color="#F6F1D9"/></linearGradient>
    <pattern id="scales" width="18" height="18" patternUnits="userSpaceOnUse"><path d="M14 0Q0 9 14 18" fill="none" stroke="#FFF" stroke-opacity=".13" stroke-width="1.5"/></pattern>
    <clipPath id="body"><path d="${outline}"/></clipPath>
    <g fill="${finColor}">
      <path d="M-315 -36Q-390 -60 -455 -118Q-462 -50 -428 0Q-462 50 -455 118Q-390 60 -315 36Z"/>
      <path d="M150 ${20 - radius}l-34 -78l-14 26l-22 -36l-14 30l-24 -30l-12 32l-26 -24l-10 32l-26 -16l-12 56Z"/>
      <path d="M-50 ${16 - radius}Q-120 ${-radius - 86} -232 ${-radius * 0.62 - 26}L-205 -30Z"/>
      <path d="M-90 ${radius * 0.7}Q-150 ${radius + 66} -238 ${radius * 0.6 + 36}L-200 30Z"/>
      <path d="M150 ${radius - 20}Q120 ${radius + 60} 50 ${radius + 70}Q60 ${radius + 20} 90 ${radius - 20}Z"/>
    </g>
    <path d="M-335 -22L-444 -88M-335 -8L-434 -36M-335 8L-434 36M-335 22L-444 88" stroke="${backColor}" stroke-opacity=".4" stroke-width="3"/>
    <path d="${outline}" fill="url(#skin)"/>
    <g clip-path="url(#body)">
      ${drawPattern(appearance, random)}
      <rect x="-330" y="-160" width="540" height="320" fill="url(#scales)"/>
      <path d="M250 ${-radius * 0.66}Q170 0 256 ${radius * 0.78}M400 8Q350 34 308 30" fill="none" stroke="${backColor}" stroke-opacity=".65" stroke-width="5" stroke-linecap="round"/>
    </g>
    <path d="M200 34Q130 22 86 66Q140 96 200 52Z" fill="${finColor}" opacity=".85"/>
    <circle cx="318" cy="-20" r="18" fill="#F0CE6A"/><circle cx="319" cy="-20" r="12" fill="#0B1118"/><circle cx="323" cy="-25" r="4" fill="#FFF"/>`;
}

/** Returns an SVG illustration of a fish under water, which stands in for a catch photo. */
export function drawFish({ appearance }: SampleSpecies, random: Random): string {
  const { surface, bottom } = random.pickItem(WATER_COLORS);
  const rays = times(
    5,
    (index) =>
      `<path d="M${200 + index * 230} 0h${random.getInteger(40, 110)}l-260 900h-200Z" fill="#FFF" opacity=".045"/>`,
  );
  const weeds = times(20, (index) => {
    const height = random.getInteger(150, 400);
    return `<path d="M${index * 62} 900q${random.getInteger(-70, 70)} ${-height / 2} 14 ${-height}q-20 ${height / 2} 16 ${height}Z" fill="${bottom}" opacity=".75"/>`;
  });
  const bubbles = times(
    9,
    () =>
      `<circle cx="${random.getInteger(80, 1120)}" cy="${random.getInteger(40, 300)}" r="${random.getInteger(3, 11)}" fill="#FFF" opacity=".2"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 1200 900">
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${surface}"/><stop offset="1" stop-color="${bottom}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#water)"/>${[...rays, ...weeds, ...bubbles].join('')}
    <g transform="translate(625 400) rotate(${random.getInteger(-12, 2)}) scale(.92)">${drawBody(appearance, random)}</g>
  </svg>`;
}
