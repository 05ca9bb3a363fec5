import { COLOR_SCHEMES, GRADIENTS, TONE_COLORS } from './colors';

function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each(Object.entries(COLOR_SCHEMES))('%s scheme', (_name, colors) => {
  it.each(Object.values(TONE_COLORS))('gives $text a contrast of 4.5', ({ text, background }) => {
    const contrasts = [background, 'background', 'surface', 'surfaceMuted'].map((token) =>
      calculateContrast(colors[text], colors[token]),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});

it('gives text on gradients a contrast of 4.5', () => {
  const contrasts = [...GRADIENTS.header, ...GRADIENTS.button].map((color) =>
    calculateContrast(COLOR_SCHEMES.light.onBrand, color),
  );

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
});
