import { StackActions, useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

/** Returns a function that opens the Word Detail screen of `headword`. */
export function useOpenWord(): (headword: string) => void {
  const navigation = useNavigation();
  return (headword) => {
    Keyboard.dismiss();
    // A push keeps the current word in the history. The focus test ignores the second tap of a double tap.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('WordDetail', { headword }));
  };
}
