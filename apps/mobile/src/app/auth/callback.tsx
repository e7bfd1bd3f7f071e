export { SignInReturnScreen as default } from '@/features/session/sign-in/sign-in-return-screen';
