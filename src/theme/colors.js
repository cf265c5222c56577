const NAVY = '#10375C';
const ORANGE = '#F2A154';
const WHITE = '#FFFFFF';

const sharedColors = {
  accent: ORANGE,
  onAccent: NAVY,
  onHeader: WHITE,
  onHeaderSecondary: '#C9D6E5',
  headerControl: '#2D4F70',
  headerOutline: '#55718C',
  successSolid: '#15803D',
  errorSolid: '#B91C1C',
  badge: '#DC2626',
  onSolid: WHITE,
  scrim: 'rgba(7, 16, 32, 0.62)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#F7F9FC',
  surface: WHITE,
  border: '#E2E8F0',
  inputBorder: '#C3CEDC',
  tint: '#E8EFF8',
  text: NAVY,
  textSecondary: '#5B6B80',
  header: NAVY,
  primary: NAVY,
  onPrimary: WHITE,
  warning: '#9A4A07',
  warningFill: '#FFF4E0',
  error: '#B91C1C',
  errorFill: '#FEECEC',
  success: '#166534',
  successFill: '#E7F7EC',
  star: '#D97E1E',
  chartBar: '#B7C9E2',
  toast: NAVY,
};

export const darkColors = {
  ...sharedColors,
  background: '#0F172A',
  surface: '#1E293B',
  border: '#334155',
  inputBorder: '#4A5A72',
  tint: '#2A3A52',
  text: '#F8FAFC',
  textSecondary: '#A8B5C7',
  header: '#14304F',
  primary: ORANGE,
  onPrimary: NAVY,
  warning: '#FBC77D',
  warningFill: '#3B2F1C',
  error: '#FCA5A5',
  errorFill: '#42222A',
  success: '#86EFAC',
  successFill: '#17382A',
  star: ORANGE,
  chartBar: '#4A6488',
  toast: '#2B4160',
};
