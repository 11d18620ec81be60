jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
    jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
    'react-native-safe-area-context',
    () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('../platform/Pager', () => jest.requireActual('../platform/Pager.web'));

// Nothing is laid out under Jest, so lists are told of a tall window with short rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const box = height => () => ({x: 0, y: 0, width: 390, height});
    return {
        ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
        measureParentSize: box(2000),
        measureFirstChildLayout: box(2000),
        measureItemLayout: box(40),
    };
});

jest.mock('react-native-vision-camera', () => {
    const permission = {hasPermission: false, requestPermission: jest.fn(async () => false)};
    return {
        Camera: jest.fn(() => null),
        useCameraDevice: () => 'back',
        useCameraPermission: jest.fn(() => permission),
        useCodeScanner: scanner => scanner,
    };
});
