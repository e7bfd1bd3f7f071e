export { ContinueSignInScreen as default } from '@/features/session/sign-in/continue-sign-in-screen';
