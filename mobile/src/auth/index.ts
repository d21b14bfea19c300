export { AuthLayout } from './components/AuthLayout';
export { CodeScreen } from './components/CodeScreen';
export { PasswordPrompt, PasswordSheet } from './components/PasswordSheet';
export { SetUpScreen } from './components/SetUpScreen';
export { SignInScreen } from './components/SignInScreen';
export { SignUpScreen } from './components/SignUpScreen';
