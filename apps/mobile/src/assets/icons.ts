const circle = (x: number, y: number, radius: number) =>
    `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const box = (x: number, y: number, width: number, height: number) =>
    `M${x + 2} ${y}h${width - 4}a2 2 0 0 1 2 2v${height - 4}a2 2 0 0 1-2 2h${4 - width}a2 2 0 0 1-2-2v${4 - height}a2 2 0 0 1 2-2z`;

const DISC = circle(12, 12, 9);

/** Line drawings on a 24 grid: the outline that takes a fill, then the strokes drawn over it. */
export const ICONS = {
    home: ['M4 10.5 12 3.5l8 7V19a1.5 1.5 0 0 1-1.5 1.5h-13A1.5 1.5 0 0 1 4 19z', 'M12 14.5v3'],
    institution: ['M3.5 9 12 3.5 20.5 9z', 'M6 12v5.5M10 12v5.5M14 12v5.5M18 12v5.5M3.5 20.5h17'],
    book: [
        'M12 6.5C10 4.8 7 4.3 3.5 4.8V18.5c3.5-.5 6.5 0 8.5 1.7 2-1.7 5-2.2 8.5-1.7V4.8C17 4.3 14 4.8 12 6.5z',
        'M12 6.5V20',
    ],
    target: [DISC, `${circle(12, 12, 4.8)}${circle(12, 12, 0.8)}`],
    compass: [DISC, 'm15.8 8.2-2.1 5.5-5.5 2.1 2.1-5.5z'],
    user: [`${circle(12, 7.5, 3.8)}M4.5 20.5c0-4 3-6 7.5-6s7.5 2 7.5 6z`, ''],
    family: [
        `${circle(9, 8, 3.2)}M2.5 20c0-3.7 2.5-5.5 6.5-5.5s6.5 1.8 6.5 5.5z`,
        'M15.5 5a3.2 3.2 0 0 1 0 6M18 14.8c2.3.7 3.5 2.4 3.5 5.2',
    ],
    back: ['', 'm15 5-7 7 7 7'],
    forward: ['', 'm9 5 7 7-7 7'],
    chevronRight: ['', 'm9.5 6 6 6-6 6'],
    chevronDown: ['', 'm6 9.5 6 6 6-6'],
    chevronUp: ['', 'm6 14.5 6-6 6 6'],
    arrowUp: ['', 'M12 19V5m-6 6 6-6 6 6'],
    arrowDown: ['', 'M12 5v14m-6-6 6 6 6-6'],
    close: ['', 'm6 6 12 12M18 6 6 18'],
    check: ['', 'm5 12.5 4.5 4.5L19 7.5'],
    checkCircle: [DISC, 'm8 12.3 2.8 2.7L16 9.5'],
    plus: ['', 'M12 5v14M5 12h14'],
    minus: ['', 'M5 12h14'],
    search: [circle(10.5, 10.5, 6.5), 'm15.5 15.5 5 5'],
    filter: ['M4 5h16l-6 7.5V20l-4-2v-5.5z', ''],
    star: ['m12 3.5 2.7 5.5 6 .9-4.4 4.2 1.1 6L12 17.3l-5.4 2.8 1.1-6L3.3 9.9l6-.9z', ''],
    compare: [`${box(3, 8, 7.5, 12.5)}${box(13.5, 3.5, 7.5, 17)}`, ''],
    calendar: [box(3.5, 5, 17, 15.5), 'M3.5 10h17M8 3v4M16 3v4M8 14h2M14 14h2M8 17h2'],
    clock: [DISC, 'M12 7v5l3.5 2'],
    checklist: [
        box(4.5, 3.5, 15, 17),
        'm7.8 9 1.2 1.2 2-2.4M13.5 9h3m-8.7 6L9 16.2l2-2.4M13.5 15h3',
    ],
    article: [box(4.5, 3.5, 15, 17), 'M8.5 8.5h7M8.5 12h7M8.5 15.5h4'],
    trophy: [
        'M7 4h10v5.5a5 5 0 0 1-10 0z',
        'M7 6H4v1.5A3.5 3.5 0 0 0 7.3 11M17 6h3v1.5a3.5 3.5 0 0 1-3.3 3.5M12 14.5V20M8 20h8',
    ],
    medal: [circle(12, 9.5, 6), `m8.5 14.5-1 6.5 4.5-2.3 4.5 2.3-1-6.5${circle(12, 9.5, 2.2)}`],
    chart: ['', 'M4 4v16h16M7.5 15l4-5 3 3 5-6.5'],
    crown: ['m3.5 8 4.7 3.5L12 5l3.8 6.5L20.5 8l-1.7 11H5.2z', ''],
    ticket: [
        'M3 6h18v3.8a2.2 2.2 0 0 0 0 4.4V18H3v-3.8a2.2 2.2 0 0 0 0-4.4z',
        'M14.5 8.5v1.5m0 1.5v1m0 1.5v1.5',
    ],
    gift: [
        box(3.5, 8.5, 17, 12),
        'M12 8.5v12M3.5 13.5h17M12 8.5C11 3 6.5 3 7 6c.3 1.7 2.5 2.5 5 2.5s4.7-.8 5-2.5c.5-3-4-3-5 2.5',
    ],
    qrCode: [
        'M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4z',
        'M14 14h2.5v2.5M20 14v.5M14 19v1M17.5 20H20v-2.5',
    ],
    scan: ['', 'M4 8.5V4h4.5M15.5 4H20v4.5M20 15.5V20h-4.5M8.5 20H4v-4.5M7 12h10'],
    share: ['', 'M12 15V3.5m-4 4 4-4 4 4M5 12v8h14v-8'],
    edit: ['m4 20 1-4.5L16.5 4 20 7.5 8.5 19z', 'm14 6.5 3.5 3.5'],
    trash: ['m6 7 1 13h10l1-13z', 'M4 7h16M9.5 7V4h5v3M10.3 11v5M13.7 11v5'],
    info: [DISC, 'M12 11v5.5M12 7.6v.3'],
    warning: ['M12 3.8 21.3 20H2.7z', 'M12 10v4.5M12 17.1v.3'],
    lock: [box(5, 10.5, 14, 10), 'M8 10.5V7.5a4 4 0 0 1 8 0v3M12 14.5v2'],
    shield: [
        'm12 3 7.5 2.8V12c0 4.3-3 7.3-7.5 9-4.5-1.7-7.5-4.7-7.5-9V5.8z',
        'm9 11.8 2.2 2.2 3.8-4.2',
    ],
    offline: [
        '',
        'M3 9.3a13 13 0 0 1 18 0M6.3 12.8a8.2 8.2 0 0 1 11.4 0M9.5 16.2a3.6 3.6 0 0 1 5 0M12 19.4v.2M4.5 4l15 16',
    ],
} as const satisfies Record<string, readonly [shape: string, strokes: string]>;

export type IconName = keyof typeof ICONS;
