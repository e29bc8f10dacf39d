import { Image } from 'react-native';

export default function Logo({ size }) {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/logo.png')}
      style={{ width: size, height: size }}
    />
  );
}
