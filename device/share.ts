import {Share} from 'react-native';

export const shareText = async (message: string): Promise<'offered' | 'copied'> => {
  await Share.share({message});
  return 'offered';
};
