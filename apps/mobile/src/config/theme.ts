import type {Tier} from '@college-advisor/contract/enums';

export const colors = {
    /** Header bands only: white text on it must be 19 bold or larger. */
    band: '#F5566C',
    accent: '#CF2642',
    accentSoft: '#FFA2AC',
    accentTint: '#FFEAEA',
    fieldTint: '#FFF7F8',
    blue: '#2B5FC0',
    blueSoft: '#8FB5FB',
    blueTint: '#DEE9FE',
    green: '#2E7471',
    greenTint: '#E6F5F4',
    amber: '#7A4E00',
    amberSoft: '#FFD98A',
    amberTint: '#FFF4DF',
    danger: '#A3122A',
    dangerTint: '#FDE9E9',
    heading: '#1A1A1A',
    text: '#3A3A3A',
    secondary: '#696969',
    outline: '#858585',
    divider: '#EEEEEE',
    skeleton: '#E6E6E6',
    page: '#F2F2F2',
    card: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.35)',
} as const;

/** Readable pairs of text and fill, for tags and notices. */
export const tones = {
    accent: {text: colors.accent, fill: colors.accentTint},
    blue: {text: colors.blue, fill: colors.blueTint},
    green: {text: colors.green, fill: colors.greenTint},
    amber: {text: colors.amber, fill: colors.amberTint},
    danger: {text: colors.danger, fill: colors.dangerTint},
    grey: {text: colors.secondary, fill: colors.page},
} as const;
export type Tone = keyof typeof tones;

export const tierColors: Record<Tier, {marker: string; fill: string; text: string}> = {
    safety: {marker: '#63C1BD', fill: '#E6F5F4', text: '#2E7471'},
    fairlySafe: {marker: '#61BEFA', fill: '#E6F5FE', text: '#186FA8'},
    optional: {marker: '#749BFF', fill: '#E9EFFF', text: '#2A5DE1'},
    reach: {marker: '#A99BFF', fill: '#F1EFFF', text: '#6550E6'},
    hopeful: {marker: '#FFB838', fill: '#FFF4DF', text: '#966100'},
    aggressiveReach: {marker: '#F57878', fill: '#FDE9E9', text: '#CB1D1D'},
    unlikely: {marker: '#A6A6A6', fill: '#F1F1F1', text: '#696969'},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {card: 20, sheet: 15, chip: 15, menu: 13, button: 12, cell: 8} as const;

export const typography = {
    display: {fontSize: 44, lineHeight: 52, fontWeight: '800'},
    title: {fontSize: 20, lineHeight: 28, fontWeight: '800'},
    figure: {fontSize: 20, lineHeight: 26, fontWeight: '600'},
    section: {fontSize: 18, lineHeight: 26, fontWeight: '600'},
    rowTitle: {fontSize: 16, lineHeight: 23, fontWeight: '600'},
    reading: {fontSize: 16, lineHeight: 27, fontWeight: '400'},
    body: {fontSize: 14, lineHeight: 21, fontWeight: '400'},
    caption: {fontSize: 12, lineHeight: 18, fontWeight: '400'},
} as const;

export const motion = {enter: 300, underline: 200, thumb: 300, ring: 1000} as const;

/** The least height and width of anything that can be pressed. */
export const TOUCH_TARGET = 44;
