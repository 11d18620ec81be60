import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {
    Camera,
    useCameraDevice,
    useCameraPermission,
    useCodeScanner,
} from 'react-native-vision-camera';
import type {QrScannerProps} from './qr-scanner-props';

/** Fills its parent with the back camera's view, and asks for permission when first shown. */
export const QrScanner = ({onScanned, onUnavailable}: QrScannerProps) => {
    const {hasPermission, requestPermission} = useCameraPermission();
    const device = useCameraDevice('back');
    const codeScanner = useCodeScanner({
        codeTypes: ['qr'],
        onCodeScanned: ([code]) => code?.value && onScanned(code.value),
    });

    useEffect(() => {
        if (!hasPermission) {
            requestPermission().then(granted => granted || onUnavailable(), onUnavailable);
        } else if (!device) {
            onUnavailable();
        }
    }, [hasPermission, requestPermission, device, onUnavailable]);

    return hasPermission && device ? (
        <Camera
            isActive
            device={device}
            codeScanner={codeScanner}
            onError={onUnavailable}
            style={StyleSheet.absoluteFill}
        />
    ) : null;
};
