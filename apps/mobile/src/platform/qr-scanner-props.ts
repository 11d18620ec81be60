export interface QrScannerProps {
    /** Called for every frame that holds a code. */
    onScanned: (text: string) => void;
    /** The camera was refused, is absent or has failed. */
    onUnavailable: () => void;
}
