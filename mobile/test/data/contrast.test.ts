import { kindColors } from '@symptom-diary/core/entries';
import { PALETTES } from '@/constants/colors';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

/** As WCAG 2 defines it. */
function contrast(...colours: number[][]) {
  const luminances = colours.map((colour) => {
    const [r, g, b] = colour.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
  });
  return Math.max(...luminances) / Math.min(...luminances);
}

test('the measure gives the known ratios', () => {
  expect(contrast(channels('#000000'), channels('#FFFFFF'))).toBeCloseTo(21);
  expect(contrast(channels('#767676'), channels('#FFFFFF'))).toBeCloseTo(4.54);
});

describe.each(['dark', 'light'] as const)('in the %s scheme', (scheme) => {
  const { page, card, raised } = PALETTES[scheme];
  const kinds = Object.entries(kindColors(scheme));

  test.each(kinds)('the colour of %s can be read as a chart’s label', (_kind, colour) => {
    expect(contrast(channels(colour), channels(card))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(kinds)('the icon of %s stands out from its tinted shape on every ground', (_kind, colour) => {
    const ink = channels(colour);
    for (const ground of [page, card, raised]) {
      const tinted = channels(ground).map((channel, index) => 0.86 * channel + 0.14 * ink[index]);
      expect(contrast(ink, tinted)).toBeGreaterThanOrEqual(3);
    }
  });
});
