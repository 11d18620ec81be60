import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {colors} from '../config/theme';
import {ICONS, type IconName} from './icons';

/** A sheet of paper with a badge that says what the empty page is about. */
export const Illustration = ({icon}: {icon: IconName}) => (
    <Svg width={190} height={128} viewBox="0 0 190 128" aria-hidden>
        <Ellipse cx={95} cy={118} rx={68} ry={7} fill={colors.skeleton} />
        <Circle cx={44} cy={40} r={20} fill={colors.amberSoft} />
        <Path
            d="M138 34a9 9 0 0 1 17-4 7.5 7.5 0 0 1 3 14.5h-21a5.3 5.3 0 0 1 1-10.5z"
            fill={colors.blueSoft}
        />
        <Rect x={52} y={14} width={74} height={100} rx={12} fill={colors.accentSoft} />
        <Rect x={59} y={24} width={60} height={83} rx={7} fill={colors.card} />
        <Rect x={75} y={8} width={28} height={13} rx={6.5} fill={colors.band} />
        <Path
            d="M70 45h38M70 60h38M70 75h20"
            stroke={colors.blueTint}
            strokeWidth={6}
            strokeLinecap="round"
        />
        <Circle cx={128} cy={90} r={25} fill={colors.band} />
        <G transform="translate(113 75) scale(1.25)">
            <Path
                d={ICONS[icon].join('')}
                fill="none"
                stroke={colors.card}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </G>
        <Circle cx={32} cy={92} r={4} fill={colors.blueSoft} />
        <Circle cx={166} cy={68} r={3} fill={colors.amberSoft} />
    </Svg>
);
