import { colors, gradients, tones, type ColorName, type Tone } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** Returns the red, green and blue channels from 0 to 255, and the alpha from 0 to 1. */
function parseColor(color: string): number[] {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g)!.map((digits) => parseInt(digits, 16)), 1]
    : color.match(/[\d.]+/g)!.map(Number);
}

/** Returns the WCAG relative luminance of `layers`, which are composited from bottom to top. */
function calculateLuminance(layers: string[]): number {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce(
      (below, above) =>
        below.map((channel, index) => channel + (above[index] - channel) * above[3]),
      [0, 0, 0],
    )
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground: string, backgroundLayers: string[]): number {
  const luminances = [backgroundLayers, [...backgroundLayers, foreground]].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('calculateContrast', () => {
  it.each([
    ['#FFFFFF', ['#000000'], 21],
    ['#767676', ['#FFFFFF'], 4.54],
    ['#FFFFFF', ['#000000', 'rgba(255,255,255,0.4)'], 5.74],
  ])('returns the WCAG ratio of %s on %j', (foreground, backgroundLayers, expectedContrast) => {
    expect(calculateContrast(foreground, backgroundLayers)).toBeCloseTo(expectedContrast);
  });
});

describe('text contrast is at least 4.5', () => {
  describe.each<ColorName>([
    'background',
    'surface',
    'surfaceRaised',
    'successSurface',
    'warningSurface',
    'errorSurface',
  ])('on %s', (background) => {
    it.each<ColorName>(['text', 'textMuted', 'accent', 'success', 'warning', 'error'])(
      'for %s',
      (foreground) => {
        const contrast = calculateContrast(colors[foreground], [colors[background]]);

        expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );
  });

  describe.each<ColorName>(['background', 'surface'])('on a fill over %s', (background) => {
    it.each<[ColorName, ColorName]>([
      ['text', 'primaryFill'],
      ['text', 'errorFill'],
      ['textMuted', 'disabledFill'],
      ['textMuted', 'tint'],
    ])('for %s on %s', (foreground, fill) => {
      const contrast = calculateContrast(colors[foreground], [colors[background], colors[fill]]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each(Object.entries(tones))('for the %s tone', (_tone, { foreground, fill }) => {
      const contrast = calculateContrast(foreground, [colors[background], fill]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });

  describe.each(gradients.card)('on the card gradient stop %s', (stop) => {
    it('for text', () => {
      expect(calculateContrast(colors.text, [stop])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });

    it.each<Tone>(['accent', 'success', 'warning'])('for a badge of the %s tone', (tone) => {
      const contrast = calculateContrast(tones[tone].foreground, [stop, colors.gradientBadge]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    });
  });
});
