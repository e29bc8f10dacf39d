import ForgotPasswordScreen from '../../screens/Auth/ForgotPasswordScreen';
import RegistrationScreen from '../../screens/Auth/RegistrationScreen';
import SetPasswordScreen from '../../screens/Auth/SetPasswordScreen';
import SignInScreen from '../../screens/Auth/SignInScreen';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Registration', component: RegistrationScreen, isModal: true },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, isModal: true },
  { name: 'SetPassword', component: SetPasswordScreen, isModal: true },
];
