import RegistrationScreen from '../../screens/Auth/RegistrationScreen';
import SignInScreen from '../../screens/Auth/SignInScreen';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Registration', component: RegistrationScreen, isModal: true },
];
