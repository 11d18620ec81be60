import {useEffect} from 'react';
import type {QrScannerProps} from './qr-scanner-props';

/** The browser build has no scanner, so the code is typed instead. */
export const QrScanner = ({onUnavailable}: QrScannerProps) => {
    useEffect(onUnavailable, [onUnavailable]);
    return null;
};
