/**
 * Draws the image of each entry in submissions.json. Run it after changing that file:
 * CHROMIUM_PATH=$(command -v chromium) node dev/seed/proofs/draw-images.mjs
 */

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

const resolvePath = (relativePath) => path.join(import.meta.dirname, relativePath);

const FONT_BASE64 = readFileSync(resolvePath('../../../assets/fonts/Inter-SemiBold.ttf'), 'base64');

function drawCard({ displayName, profession, isBlurred }) {
  const [title, color] =
    profession === 'student'
      ? ['SAMPLE ENROLMENT CARD', '#5B45B8']
      : ['SAMPLE PROFESSIONAL CARD', '#17756A'];
  return `
    <style>
      @font-face { font-family: Inter; src: url(data:font/ttf;base64,${FONT_BASE64}) }
      body { margin: 0; background: linear-gradient(135deg, #DDD5C8, #B9AE9C); font-family: Inter }
      svg { display: block; filter: drop-shadow(0 14px 18px #0005) blur(${isBlurred ? 14 : 0}px) }
    </style>
    <svg viewBox="0 0 960 720">
      <g transform="translate(70 130) rotate(-3)">
        <rect width="800" height="500" rx="32" fill="#FDFDFB" />
        <path d="M0 32A32 32 0 0 1 32 0H768A32 32 0 0 1 800 32V110H0Z" fill="${color}" />
        <text x="44" y="70" font-size="38" fill="#FFF">${title}</text>
        <rect x="44" y="150" width="200" height="240" rx="20" fill="#E8E7F2" />
        <circle cx="144" cy="245" r="48" fill="#B4B2CF" />
        <path d="M64 390a80 80 0 0 1 160 0Z" fill="#B4B2CF" />
        <g font-size="20" fill="#636189">
          <text x="284" y="172">Name</text>
          <text x="284" y="260">Status</text>
          <text x="284" y="348">Number</text>
          <text x="44" y="456">Sample data. This is not a real document or a real person.</text>
        </g>
        <g font-size="34" fill="#1D1A49">
          <text x="284" y="210">${displayName}</text>
          <text x="284" y="298" style="text-transform: capitalize">${profession}</text>
          <text x="284" y="386">0000 0000 0000</text>
        </g>
      </g>
    </svg>`;
}

const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: 960, height: 720 } });
for (const submission of JSON.parse(readFileSync(resolvePath('submissions.json'), 'utf8'))) {
  await page.setContent(drawCard(submission));
  await page.screenshot({ path: resolvePath(submission.imageFile), quality: 70 });
}
await browser.close();
