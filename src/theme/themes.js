const BRAND = {
  primary: '#366CD9',
  onPrimary: '#FFFFFF',
  gradient: ['#011F53', '#366CD9'],
  onGradientTrack: 'rgba(255, 255, 255, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const LOGO_COLORS = { 1: '#FF7D66', 2: '#8DB4FF', 3: '#FFBF76', 4: '#B4BCCF' };

const LIGHT = {
  isDark: false,
  colors: {
    background: '#F8F9FB',
    card: '#FFFFFF',
    border: '#E6EAF3',
    text: '#222222',
    muted: '#626A7A',
    link: '#2B5CC2',
    soft: '#EDF3FF',
    neutral: '#EEF0F5',
    success: '#17703F',
    successSoft: '#E6F6EC',
    track: '#8A92A3',
    hover: 'rgba(54, 108, 217, 0.07)',
  },
  quadrants: {
    1: { ink: '#B93018', tint: '#FDEEEC' },
    2: { ink: '#2B5CC2', tint: '#EAF1FF' },
    3: { ink: '#9A4D00', tint: '#FFF3E2' },
    4: { ink: '#525C73', tint: '#EEF0F5' },
  },
};

const DARK = {
  isDark: true,
  colors: {
    background: '#1A1A1A',
    card: '#262626',
    border: '#363636',
    text: '#FFFFFF',
    muted: '#AAAAAA',
    link: '#8DB4FF',
    soft: '#1D2942',
    neutral: '#32343B',
    success: '#7BD8A0',
    successSoft: '#1A2E22',
    track: '#767676',
    hover: 'rgba(141, 180, 255, 0.09)',
  },
  quadrants: {
    1: { ink: '#FF9382', tint: '#33201E' },
    2: { ink: '#8DB4FF', tint: '#1B2538' },
    3: { ink: '#FFBF76', tint: '#32281A' },
    4: { ink: '#B4BCCF', tint: '#212329' },
  },
};

function replaceTints(palette, tints) {
  const quadrants = Object.entries(palette.quadrants).map(([quadrant, { ink }]) => [
    quadrant,
    { ink, tint: tints[quadrant] },
  ]);
  return { ...palette, quadrants: Object.fromEntries(quadrants) };
}

const WARM = replaceTints(LIGHT, { 1: '#FAE3DC', 2: '#E2EAF7', 3: '#F9E6C2', 4: '#E9E7E2' });
const MIDNIGHT = replaceTints(DARK, { 1: '#3D2133', 2: '#172F5E', 3: '#3B312B', 4: '#2B364D' });

const SHADOWS = {
  card: { boxShadow: '0 1px 2px rgba(1, 31, 83, 0.04)' },
  raised: { boxShadow: '0 6px 18px rgba(1, 16, 44, 0.26)' },
};

function buildTheme(name, { isDark, colors: baseColors, quadrants }, colorOverrides) {
  const colors = {
    ...BRAND,
    ...baseColors,
    danger: quadrants[1].ink,
    dangerSoft: quadrants[1].tint,
    warning: quadrants[3].ink,
    warningSoft: quadrants[3].tint,
    ...colorOverrides,
  };
  const neutralTone = { ink: quadrants[4].ink, tint: colors.neutral };
  const tones = {
    neutral: neutralTone,
    primary: { ink: colors.link, tint: colors.soft },
    success: { ink: colors.success, tint: colors.successSoft },
    danger: quadrants[1],
    warning: quadrants[3],
    q1: quadrants[1],
    q2: quadrants[2],
    q3: quadrants[3],
    // The fourth quadrant's own tint is invisible on a dark card.
    q4: neutralTone,
  };
  return { name, isDark, colors, quadrants, tones, shadows: SHADOWS };
}

export const THEMES = {
  light: buildTheme('light', LIGHT),
  dark: buildTheme('dark', DARK),
  warm: buildTheme('warm', WARM, {
    background: '#F8F4E8',
    card: '#FFFDF8',
    border: '#E5DCC7',
    muted: '#655F54',
    neutral: '#F1EBDB',
  }),
  midnight: buildTheme('midnight', MIDNIGHT, {
    background: '#0F172A',
    card: '#1E293B',
    border: '#334155',
    muted: '#A8B5C8',
    soft: '#203661',
    neutral: '#2C3A50',
  }),
};

export const THEME_PREFERENCES = ['system', ...Object.keys(THEMES)];
