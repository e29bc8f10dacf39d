import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the composer for `order` with the given template. */
export function useComposeOrderMessage({ id: orderId, customerId }) {
  const navigation = useNavigation();
  return (templateKey) =>
    navigation.navigate('MessageComposer', { customerId, orderId, templateKey });
}
