import type {shareText as nativeShareText} from './share';

/** Browsers without a share sheet copy the text instead. */
export const shareText: typeof nativeShareText = async text => {
    try {
        if (navigator.share) {
            await navigator.share({text});
            return 'shared';
        }
        await navigator.clipboard.writeText(text);
        return 'copied';
    } catch (failure) {
        return failure instanceof Error && failure.name === 'AbortError' ? 'cancelled' : 'failed';
    }
};
