import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns a function that opens the Word Detail screen of `headword`. */
export function useOpenWord(): (headword: string) => void {
  const navigation = useNavigation();
  return (headword) => {
    Keyboard.dismiss();
    navigation.navigate('WordDetail', { headword });
  };
}
