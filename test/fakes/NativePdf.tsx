import { View } from 'react-native';

export function NativePdf(props) {
  return <View testID="native pdf" {...props} />;
}
