import {setStringAsync} from 'expo-clipboard';
import {Share} from 'react-native';

/** Many browsers have no share sheet, so the text is copied instead. */
export const shareText = async (message: string): Promise<'offered' | 'copied'> => {
  try {
    await Share.share({message});
    return 'offered';
  } catch (error) {
    const wasCancelled = error instanceof Error && error.name === 'AbortError';
    if (wasCancelled) {
      return 'offered';
    }
    if (await setStringAsync(message)) {
      return 'copied';
    }
    throw error;
  }
};
